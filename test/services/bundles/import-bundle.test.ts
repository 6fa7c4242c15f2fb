import { updateAudit } from '../../../src/domain/audit-data';
import { CancelledError, LowStorageError } from '../../../src/domain/errors';
import { changeAudit, getAuditDetails } from '../../../src/services/audits/change-audit';
import { importBundle } from '../../../src/services/bundles/import-bundle';
import { PinRequiredError } from '../../../src/services/pin/pin-guard';
import {
  exportBundleBytes,
  importBundleBytes,
  startAnsweredExchange,
} from '../../support/exchange';
import { startServices } from '../../support/seed-records';
import { readDeviceState } from './device-state';
import { startWithRequest, startWithResponse } from './pending-bundles';

describe('importing the same bundle again', () => {
  it('asks only the second time', async () => {
    const { auditee, request } = await startWithRequest();
    const confirmReplace = jest.fn(async () => true);

    await importBundleBytes(auditee, request, { confirmReplace });
    await importBundleBytes(auditee, request, { confirmReplace });

    expect(confirmReplace).toHaveBeenCalledTimes(1);
  });

  it('leaves nothing behind if the user declines', async () => {
    const { auditee, auditId, request } = await startWithRequest();
    await importBundleBytes(auditee, request);
    const expected = await readDeviceState(auditee, auditId);

    const result = importBundleBytes(auditee, request, { confirmReplace: async () => false });

    await expect(result).rejects.toBeInstanceOf(CancelledError);
    expect(await readDeviceState(auditee, auditId)).toEqual(expected);
  });

  it('restores image files that have gone missing', async () => {
    const { auditee, auditId, request } = await startWithRequest();
    await importBundleBytes(auditee, request);
    await auditee.device.fileSystem.deleteEntry('documents/images');

    await importBundleBytes(auditee, request);

    const { photos, signatures } = await getAuditDetails(auditee.context, auditId);
    const paths = [
      ...photos.map(({ filePath }) => filePath),
      ...signatures.map(({ imagePath }) => imagePath),
    ];
    expect(paths.map((path) => auditee.device.fileSystem.hasFile(path))).toEqual([
      true,
      true,
      true,
    ]);
  });

  it('does not move a reviewed audit back to responded', async () => {
    const { auditor, auditee, auditId } = await startAnsweredExchange();
    await changeAudit(auditor.context, auditId, (data) =>
      updateAudit(data, { status: 'in_review' }),
    );

    const summary = await importBundleBytes(
      auditor,
      await exportBundleBytes(auditee, auditId, 'resend'),
    );

    expect(summary.status).toBe('in_review');
  });
});

describe('a locked audit', () => {
  async function startWithLockedAudit() {
    const exchange = await startWithResponse();
    await changeAudit(exchange.auditor.context, exchange.auditId, (data) =>
      updateAudit(data, { lockedByPin: true }),
    );
    return exchange;
  }

  it('refuses the import without the PIN', async () => {
    const { auditor, auditId, response } = await startWithLockedAudit();
    const expected = await readDeviceState(auditor, auditId);

    await expect(importBundleBytes(auditor, response)).rejects.toBeInstanceOf(PinRequiredError);

    expect(await readDeviceState(auditor, auditId)).toEqual(expected);
  });

  it('continues after the PIN without reading the file again', async () => {
    const { auditor, response } = await startWithLockedAudit();
    const copyFile = jest.spyOn(auditor.context.platform.fileSystem, 'copyFile');

    const summary = await importBundleBytes(auditor, response, {
      requestPin: async ({ scope }) => auditor.context.authorizedPinScopes.add(scope).has(scope),
    });

    expect(summary.status).toBe('responded');
    expect(copyFile).toHaveBeenCalledTimes(1);
  });
});

describe('an import that does not finish', () => {
  it.each([0, 0.6, 0.8, 1])(
    'leaves nothing behind when cancelled at progress %d',
    async (threshold) => {
      const { auditee, auditId, request } = await startWithRequest();
      const expected = await readDeviceState(auditee, auditId);
      const controller = new AbortController();

      const result = importBundleBytes(auditee, request, {
        signal: controller.signal,
        onProgress: (fraction) => fraction >= threshold && controller.abort(),
      });

      await expect(result).rejects.toBeInstanceOf(CancelledError);
      expect(await readDeviceState(auditee, auditId)).toEqual(expected);
    },
  );

  it.each([0.5, 1.1])(
    'leaves nothing behind when the free space is %d times the file',
    async (factor) => {
      const { auditee, auditId, request } = await startWithRequest();
      const expected = await readDeviceState(auditee, auditId);
      auditee.device.fileSystem.setFreeBytes(Math.round(request.length * factor));

      await expect(importBundleBytes(auditee, request)).rejects.toBeInstanceOf(LowStorageError);

      expect(await readDeviceState(auditee, auditId)).toEqual(expected);
    },
  );

  it('says what to do when the file cannot be opened', async () => {
    const { context } = await startServices();

    const result = importBundle(context, { uri: 'content://external/revoked' });

    await expect(result).rejects.toMatchObject({ title: 'Could not open the file' });
  });
});
