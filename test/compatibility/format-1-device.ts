import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FilePath } from '../../src/domain/file-path';
import { getAuditDetails } from '../../src/services/audits/change-audit';
import { cleanUpFiles } from '../../src/services/files/clean-up-files';
import { createServiceContext } from '../../src/services/service-context';
import type { ServiceDevice } from '../support/seed-records';
import { createTestDevice } from '../support/test-device';
import { readImageSize } from '../support/test-images';

const fixtureDirectory = join(__dirname, '../fixtures/format-1');

export function readFixture(relativePath: string) {
  return readFileSync(join(fixtureDirectory, relativePath));
}

/** Returns a device with the fixture's database and images, on which the app has not started. */
export async function createFixtureDevice() {
  const device = await createTestDevice({ currentTime: '2027-01-11T10:00' });
  for (const directoryPath of ['documents/database', 'documents/images'] as const) {
    for (const fileName of readdirSync(join(fixtureDirectory, directoryPath))) {
      const path: FilePath = `${directoryPath}/${fileName}`;
      device.fileSystem.writeFileWithParents(path, readFixture(path));
    }
  }
  return device;
}

export async function startFixtureServices(): Promise<ServiceDevice> {
  const device = await createFixtureDevice();
  const context = await createServiceContext(device.platform);
  await cleanUpFiles(context);
  return { device, context };
}

/** Decodes every image of the audit, and returns the sizes of the photos and of the signatures. */
export async function readImageSizes({ device, context }: ServiceDevice, auditId: string) {
  async function readSize(path: FilePath) {
    const { width, height } = await readImageSize(device.fileSystem.readFile(path));
    return `${width}x${height}`;
  }
  const { photos, signatures } = await getAuditDetails(context, auditId);
  const photoPaths = photos.flatMap(({ filePath, annotatedPath, thumbnailPath }) =>
    annotatedPath ? [filePath, annotatedPath, thumbnailPath] : [filePath, thumbnailPath],
  );
  return {
    photos: await Promise.all(photoPaths.map(readSize)),
    signatures: await Promise.all(signatures.map(({ imagePath }) => readSize(imagePath))),
  };
}
