import type { FilePath } from '../../../src/domain/file-path';
import { getOwnedPhotos } from '../../../src/domain/owned-photos';
import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { planBundle } from '../../../src/services/bundles/plan-bundle';
import { exportReport } from '../../../src/services/exports/export-report';
import {
  exportBundleBytes,
  importBundleBytes,
  sendRequest,
  startExchange,
} from '../../support/exchange';
import type { ServiceDevice } from '../../support/seed-records';

type Damage = (bytes: Uint8Array) => Uint8Array;

const damages: Record<string, Damage> = {
  truncated: (bytes) => bytes.slice(0, -20),
  'zero-filled': (bytes) => new Uint8Array(bytes.length),
  'zero-filled at the start': (bytes) => Uint8Array.from(bytes).fill(0, 0, 20),
};

async function damageFiles({ device }: ServiceDevice, paths: FilePath[], damage: Damage) {
  for (const path of paths) {
    const bytes = damage(device.fileSystem.readFile(path));
    await device.fileSystem.deleteEntry(path);
    device.fileSystem.writeFile(path, bytes);
  }
}

async function readPhotoPaths({ context }: ServiceDevice, auditId: string, findingId: string) {
  const details = await getAuditDetails(context, auditId);
  return getOwnedPhotos(details, findingId).map(({ filePath }) => filePath);
}

describe.each(Object.entries(damages))('a photo file that is %s', (_name, damage) => {
  async function startWithDamagedPhoto() {
    const exchange = await startExchange({ photoCount: 1 });
    const { auditor, auditId, secondId } = exchange;
    await damageFiles(auditor, await readPhotoPaths(auditor, auditId, secondId), damage);
    return exchange;
  }

  it('is reported as missing by the PDF export', async () => {
    const { auditor, auditId } = await startWithDamagedPhoto();

    const report = await exportReport(auditor.context, auditId);

    expect(report.missingPhotoFindingNumbers).toEqual([2]);
  });

  it('is reported as missing by the bundle plan', async () => {
    const { auditor, auditId } = await startWithDamagedPhoto();

    const plan = await planBundle(auditor.context, auditId, 'request');

    expect(plan.missingPhotoFindingNumbers).toEqual([2]);
  });

  it('does not make the recipient refuse the bundle', async () => {
    const { auditor, auditee, auditId } = await startWithDamagedPhoto();

    const summary = await sendRequest(auditor, auditee, auditId);

    expect(summary).toMatchObject({ newPhotoCount: 1, omittedPhotoCount: 1 });
  });

  it('is replaced when its bundle is imported again', async () => {
    const { auditor, auditee, auditId, secondId } = await startExchange({ photoCount: 1 });
    const request = await exportBundleBytes(auditor, auditId);
    await importBundleBytes(auditee, request);
    const readPhotoBytes = async () =>
      (await readPhotoPaths(auditee, auditId, secondId)).map((path) =>
        auditee.device.fileSystem.readFile(path),
      );
    const expectedBytes = await readPhotoBytes();
    await damageFiles(auditee, await readPhotoPaths(auditee, auditId, secondId), damage);

    await importBundleBytes(auditee, request);

    expect(await readPhotoBytes()).toEqual(expectedBytes);
  });
});

describe.each(Object.entries(damages))('a signature file that is %s', (_name, damage) => {
  async function startWithDamagedSignature() {
    const exchange = await startExchange();
    const { signatures } = await getAuditDetails(exchange.auditor.context, exchange.auditId);
    const paths = signatures.map(({ imagePath }) => imagePath);
    await damageFiles(exchange.auditor, paths, damage);
    return exchange;
  }

  it('is omitted from the bundle', async () => {
    const { auditor, auditee, auditId } = await startWithDamagedSignature();

    await sendRequest(auditor, auditee, auditId);

    expect((await getAuditDetails(auditee.context, auditId)).signatures).toEqual([]);
  });

  it('is labelled as not available in the PDF', async () => {
    const { auditor, auditId } = await startWithDamagedSignature();

    await exportReport(auditor.context, auditId);

    expect(auditor.device.printJobs[0]?.html).toContain('Signature image not available');
  });
});
