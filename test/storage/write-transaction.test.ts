import { updateAudit } from '../../src/domain/audit-data';
import { changeAudit, getAuditDetails } from '../../src/services/audits/change-audit';
import { readRecord } from '../../src/storage/single-records';
import { loadTables } from '../../src/storage/table-persister';
import { buildPhoto } from '../support/builders';
import { restartServices, seedAudit, seedFinding, startServices } from '../support/seed-records';

it('keeps a committed finding after process termination', async () => {
  const phone = await startServices();
  const auditId = await seedAudit(phone);
  await seedFinding(phone, auditId, { description: 'Loose rail', photoCount: 1 });

  const { context } = await restartServices(phone);

  const { findings, photos } = await getAuditDetails(context, auditId);
  expect(findings).toMatchObject([{ description: 'Loose rail' }]);
  expect(photos).toHaveLength(1);
});

it('leaves the rows of another audit unchanged', async () => {
  const phone = await startServices();
  const otherAuditId = await seedAudit(phone);
  await seedFinding(phone, otherAuditId);
  const expectedDetails = await getAuditDetails(phone.context, otherAuditId);

  await seedFinding(phone, await seedAudit(phone));

  expect(await getAuditDetails(phone.context, otherAuditId)).toEqual(expectedDetails);
});

it("rejects a finding id that belongs to another audit's finding", async () => {
  const phone = await startServices();
  const id = await seedFinding(phone, await seedAudit(phone));

  await expect(seedFinding(phone, await seedAudit(phone), { id })).rejects.toThrow(
    'findings.auditId is immutable',
  );
});

it('commits no table if a foreign key fails', async () => {
  const phone = await startServices();
  const auditId = await seedAudit(phone);
  const expectedDetails = await getAuditDetails(phone.context, auditId);
  const severityId = phone.context.platform.crypto.createUuid();

  await expect(seedFinding(phone, auditId, { severityId, photoCount: 1 })).rejects.toThrow(
    'FOREIGN KEY',
  );

  expect(await getAuditDetails(phone.context, auditId)).toEqual(expectedDetails);
});

it('keeps both of two concurrent writes to one audit', async () => {
  const phone = await startServices();
  const auditId = await seedAudit(phone);

  await Promise.all([seedFinding(phone, auditId), seedFinding(phone, auditId)]);

  const { findings } = await getAuditDetails(phone.context, auditId);
  expect(findings.map(({ findingNumber }) => findingNumber)).toEqual([1, 2]);
});

it("reads no table's columns when a write is repeated", async () => {
  const phone = await startServices();
  const auditId = await seedAudit(phone);
  const renameAudit = (title) =>
    changeAudit(phone.context, auditId, (data) => updateAudit(data, { title }));
  await renameAudit('First');
  expect(phone.device.faults.operations.join()).toContain('pragma_table_info');
  phone.device.faults.clear();

  await renameAudit('Second');

  expect(phone.device.faults.operations.join()).not.toContain('pragma_table_info');
});

it('reads a stored boolean back as a boolean', async () => {
  const phone = await startServices();
  const auditId = await seedAudit(phone);

  await changeAudit(phone.context, auditId, (data) => updateAudit(data, { lockedByPin: true }));

  expect(await readRecord(phone.context.storage, 'audits', auditId)).toMatchObject({
    lockedByPin: true,
  });
});

it.each([
  ['\uFFFDLoose rail', 'Loose rail'],
  ['Loose\0 rail\uD800', 'Loose rail'],
  ["'); DROP TABLE findings; -- 🦺", "'); DROP TABLE findings; -- 🦺"],
])('stores the description %j as %j', async (description, expectedDescription) => {
  const phone = await startServices();
  const auditId = await seedAudit(phone);

  await seedFinding(phone, auditId, { description });

  const { findings } = await getAuditDetails(phone.context, auditId);
  expect(findings).toMatchObject([{ description: expectedDescription }]);
});

it('saves 2,000 photos in one transaction', async () => {
  const phone = await startServices();
  const auditId = await seedAudit(phone);
  const photos = Array.from({ length: 2000 }, () => buildPhoto({ auditId }));

  await changeAudit(phone.context, auditId, (data) => ({ ...data, photos }));

  expect((await getAuditDetails(phone.context, auditId)).photos).toHaveLength(2000);
});

it('loads the records of a long audit in the order of their insertion', async () => {
  const phone = await startServices();
  const auditId = await seedAudit(phone);
  const photos = Array.from({ length: 450 }, () => buildPhoto({ auditId }));
  await changeAudit(phone.context, auditId, (data) => ({ ...data, photos }));

  const loadedData = await changeAudit(phone.context, auditId, (data) => data);

  expect(loadedData.photos).toEqual(photos);
});

it('commits no batch of a long write if its last record is invalid', async () => {
  const phone = await startServices();
  const auditId = await seedAudit(phone);
  const validPhotos = Array.from({ length: 100 }, () => buildPhoto({ auditId }));
  const photos = [...validPhotos, buildPhoto({ auditId, width: 0 })];

  await expect(
    changeAudit(phone.context, auditId, (data) => ({ ...data, photos })),
  ).rejects.toThrow('width');

  expect((await getAuditDetails(phone.context, auditId)).photos).toEqual([]);
});

it('refuses the 2,001st photo and names the limit', async () => {
  const phone = await startServices();
  const auditId = await seedAudit(phone);
  const photos = Array.from({ length: 2001 }, () => buildPhoto({ auditId }));

  await expect(
    changeAudit(phone.context, auditId, (data) => ({ ...data, photos })),
  ).rejects.toThrow('at most 2,000 photos');
});

it('rejects an id that is not safe as SQL text', async () => {
  const { context } = await startServices();

  await expect(
    context.storage.runExclusive((database) =>
      loadTables(database, [{ tableName: 'audits', id: "' OR 1=1 --" }]),
    ),
  ).rejects.toThrow('is not valid');
});
