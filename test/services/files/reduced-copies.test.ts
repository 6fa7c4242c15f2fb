import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { deleteAudit } from '../../../src/services/audits/delete-audit';
import { exportReport } from '../../../src/services/exports/export-report';
import { cleanUpFiles } from '../../../src/services/files/clean-up-files';
import { getReducedCopy } from '../../../src/services/files/reduced-copies';
import { runFileJob } from '../../../src/services/files/run-file-job';
import { seedAuditWithLargePhotos } from '../../support/large-photos';
import { restartServices, startServices } from '../../support/seed-records';

async function startWithPhoto() {
  const phone = await startServices();
  const auditId = await seedAuditWithLargePhotos(phone, 1);
  const [{ filePath }] = (await getAuditDetails(phone.context, auditId)).photos;
  return { ...phone, auditId, filePath };
}

function listCopies({ device }) {
  return device.fileSystem.listFiles('cache/reduced');
}

it('returns the same copy after a restart, without encoding', async () => {
  const phone = await startWithPhoto();
  const expectedCopy = await getReducedCopy(phone.context, phone.filePath, 800);
  const { context } = await restartServices(phone);
  await cleanUpFiles(context);
  const encodeJpeg = jest.spyOn(context.platform.imageEncoder, 'encodeJpeg');

  expect(await getReducedCopy(context, phone.filePath, 800)).toEqual(expectedCopy);
  expect(encodeJpeg).not.toHaveBeenCalled();
});

it('keeps a separate copy for each size', async () => {
  const { context, filePath } = await startWithPhoto();
  await getReducedCopy(context, filePath, 800);

  expect(await getReducedCopy(context, filePath, 640)).toMatchObject({ width: 640, height: 160 });
});

it('encodes once for two concurrent requests', async () => {
  const { context, filePath } = await startWithPhoto();
  const encodeJpeg = jest.spyOn(context.platform.imageEncoder, 'encodeJpeg');

  await Promise.all([1, 2].map(() => getReducedCopy(context, filePath, 800)));

  expect(encodeJpeg).toHaveBeenCalledTimes(1);
});

it.each([0, 10, -10])('replaces a copy that was truncated at byte %i', async (endIndex) => {
  const { device, context, filePath } = await startWithPhoto();
  const { path } = await getReducedCopy(context, filePath, 800);
  const expectedBytes = device.fileSystem.readFile(path);
  await device.fileSystem.deleteEntry(path);
  device.fileSystem.writeFile(path, expectedBytes.slice(0, endIndex));

  await getReducedCopy(context, filePath, 800);

  expect(device.fileSystem.readFile(path)).toEqual(expectedBytes);
});

it('exports the same report after the system empties the cache', async () => {
  const { device, context, auditId } = await startWithPhoto();
  await exportReport(context, auditId);
  await device.fileSystem.deleteEntry('cache/reduced');

  await exportReport(context, auditId);

  expect(device.printJobs[1].html).toBe(device.printJobs[0].html);
});

it("deletes the copies of a deleted audit's photos", async () => {
  const phone = await startWithPhoto();
  await getReducedCopy(phone.context, phone.filePath, 800);

  await deleteAudit(phone.context, phone.auditId);

  expect(listCopies(phone)).toEqual([]);
});

it('leaves no copy of a photo that is deleted while it is being encoded', async () => {
  const phone = await startWithPhoto();
  const { imageEncoder } = phone.context.platform;
  const { encodeJpeg } = imageEncoder;
  jest.spyOn(imageEncoder, 'encodeJpeg').mockImplementation(async (options) => {
    const size = await encodeJpeg(options);
    await phone.device.fileSystem.deleteEntry(phone.filePath);
    return size;
  });

  await getReducedCopy(phone.context, phone.filePath, 800);

  expect(listCopies(phone)).toEqual([]);
});

it('deletes all copies at start-up if they exceed 100 MB', async () => {
  const phone = await startWithPhoto();
  await getReducedCopy(phone.context, phone.filePath, 800);
  phone.device.fileSystem.writeFile('cache/reduced/large.jpg', new Uint8Array(100_000_000));

  await cleanUpFiles(phone.context);

  expect(listCopies(phone)).toEqual([]);
});

describe('with less than 500 MB free', () => {
  async function startWithCopy() {
    const phone = await startWithPhoto();
    await getReducedCopy(phone.context, phone.filePath, 800);
    phone.device.fileSystem.setFreeBytes(499_000_000);
    return phone;
  }

  it('deletes all copies at start-up', async () => {
    const phone = await startWithCopy();

    await cleanUpFiles(phone.context);

    expect(listCopies(phone)).toEqual([]);
  });

  it('deletes no copy while a file job runs', async () => {
    const phone = await startWithCopy();

    await runFileJob(phone.context, () => cleanUpFiles(phone.context));

    expect(listCopies(phone)).toHaveLength(1);
  });

  it('keeps no copy of an exported photo', async () => {
    const phone = await startWithCopy();

    await exportReport(phone.context, phone.auditId);

    expect(listCopies(phone)).toEqual([]);
  });
});
