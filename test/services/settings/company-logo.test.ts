import { deleteCompanyLogo, saveCompanyLogo } from '../../../src/services/settings/company-logo';
import { readSettings } from '../../../src/storage/settings-records';
import { startServices, type ServiceDevice } from '../../support/seed-records';
import { createTestImage } from '../../support/test-images';

async function readLogoPath({ context }: ServiceDevice) {
  return (await readSettings(context.storage)).companyLogoPath;
}

/** Returns the path of the stored logo. */
async function seedLogo(phone: ServiceDevice) {
  await saveCompanyLogo(phone.context, phone.device.createExternalFile(await createTestImage()));
  const path = await readLogoPath(phone);
  if (path === null) throw new Error('companyLogoPath is null after saveCompanyLogo');
  return path;
}

it('stores the logo file', async () => {
  const phone = await startServices();

  const path = await seedLogo(phone);

  expect(await phone.device.fileSystem.getFileSize(path)).toBeGreaterThan(0);
});

it('deletes the file of a replaced logo', async () => {
  const phone = await startServices();
  const replacedPath = await seedLogo(phone);

  await seedLogo(phone);

  expect(await phone.device.fileSystem.getFileSize(replacedPath)).toBeNull();
});

it('deletes the file of a removed logo', async () => {
  const phone = await startServices();
  const path = await seedLogo(phone);

  await deleteCompanyLogo(phone.context);

  expect(await phone.device.fileSystem.getFileSize(path)).toBeNull();
});

it('keeps the logo if its replacement cannot be decoded', async () => {
  const phone = await startServices();
  const path = await seedLogo(phone);
  const invalidFile = phone.device.createExternalFile(Uint8Array.of(1, 2, 3));

  await expect(saveCompanyLogo(phone.context, invalidFile)).rejects.toThrow();

  expect(await readLogoPath(phone)).toBe(path);
});
