import type { FilePath } from '../../src/domain/file-path';
import type { Clock } from '../../src/platform/device';
import type { ExternalFile } from '../../src/platform/file-system';
import type { Platform } from '../../src/platform/platform';
import { createServiceContext, type ServiceContext } from '../../src/services/service-context';
import { createBrowserPlatform } from '../browser-platform';
import { getSampleImage, type SampleImageId } from '../sample-images/sample-images';
import { createExternalFile, readBlob } from '../stand-ins/blobs';
import { createMemoryEntryStore } from '../stand-ins/entry-store';
import { createCachedImageEncoder } from './cached-image-encoder';

export const scenarioTime = '2027-01-10T10:00';

/** A phone with temporary storage. */
export interface ScenarioDevice {
  /** To replace a behaviour, assign the method: `platform.photoPicker.takePhoto = ...`. */
  platform: Platform;
  /** On the device that `App` shows, this is usable only during `prepare`. */
  context: ServiceContext;
  /** Returns a copy of the file as a picker on any device would provide it. */
  exportFile(path: FilePath): Promise<ExternalFile>;
}

/** The device that `App` shows, with the functions that all devices of a scenario share. */
export interface ScenarioEnvironment extends ScenarioDevice {
  createDevice(): Promise<ScenarioDevice>;
  getSampleImage(id: SampleImageId): Promise<ExternalFile>;
  /** Sets every device's clock to a local time, `YYYY-MM-DDTHH:mm`, until `prepare` ends. */
  setTime(localTime: string): void;
}

async function createDevice(clock: Clock): Promise<ScenarioDevice> {
  const platform = await createBrowserPlatform(createMemoryEntryStore(), clock);
  platform.imageEncoder = createCachedImageEncoder(platform.imageEncoder, platform.fileSystem);
  return {
    platform,
    context: await createServiceContext(platform),
    exportFile: async (path) => createExternalFile(await readBlob(platform.fileSystem, path)),
  };
}

export async function createScenarioEnvironment(): Promise<ScenarioEnvironment> {
  let currentTime = scenarioTime;
  const clock: Clock = { getEpochMs: () => new Date(currentTime).getTime() };
  return {
    ...(await createDevice(clock)),
    createDevice: () => createDevice(clock),
    getSampleImage,
    setTime(localTime) {
      currentTime = localTime;
    },
  };
}

/** The result of a platform call that stays in progress. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}
