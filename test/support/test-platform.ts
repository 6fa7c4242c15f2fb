import { createHash, randomBytes, randomUUID, subtle } from 'node:crypto';

import { createZipArchiver } from '../../dev/stand-ins/zip-archiver';
import { getFileName } from '../../src/domain/file-path';
import type { PhotoPickerResult } from '../../src/platform/images';
import type { Platform } from '../../src/platform/platform';
import type { AppProcess } from './app-process';
import type { ProcessStorage } from './process-storage';
import type { PhotoPickerAnswer } from './system-ui';
import type { TestDevice } from './test-device';
import { convertToJpeg, createTestImage } from './test-images';

const jpegsByKey = new Map<string, Awaited<ReturnType<typeof convertToJpeg>>>();

/** Fault sweeps and large bundles encode the same few images hundreds of times. */
async function getCachedJpeg(source: Uint8Array, maxEdgePx: number, quality: number) {
  // The asynchronous digest makes a cache hit yield to the event loop, as an encoder does.
  const digest = Buffer.from(await subtle.digest('SHA-1', source)).toString('hex');
  const key = `${digest}:${maxEdgePx}:${quality}`;
  const jpeg = jpegsByKey.get(key) ?? (await convertToJpeg(source, maxEdgePx, quality));
  jpegsByKey.set(key, jpeg);
  return jpeg;
}

/** Connects one process to the device's state. */
export function createTestPlatform(
  device: TestDevice,
  appProcess: AppProcess,
  storage: ProcessStorage,
): Platform {
  const { fileSystem, notificationScheduler: scheduler } = device;

  async function pickPhotos(queuedAnswers: PhotoPickerAnswer[]): Promise<PhotoPickerResult> {
    const answer = queuedAnswers.shift() ?? [await createTestImage()];
    if (typeof answer === 'string') return { status: answer };
    return { status: 'picked', files: answer.map((bytes) => device.createExternalFile(bytes)) };
  }

  return {
    appShell: {
      subscribeToLifecycle: appProcess.guardSubscription((listener) => {
        device.lifecycleListeners.add(listener);
        return () => device.lifecycleListeners.delete(listener);
      }),
      hideSplashScreen: appProcess.guardEffect(() => (device.isSplashScreenVisible = false)),
      setColorScheme: appProcess.guardEffect((theme) => (device.colorScheme = theme)),
      openSystemSettings: appProcess.guard(async () => {
        device.systemSettingsOpenCount += 1;
      }),
      openUrl: appProcess.guard(async (url) => {
        device.openedUrls.push(url);
      }),
    },
    archiver: createZipArchiver(storage.fileSystem),
    clock: device.clock,
    crypto: {
      createUuid: () => randomUUID(),
      getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
      computeSha256: appProcess.guard(async (text) =>
        createHash('sha256').update(text).digest('hex'),
      ),
    },
    databaseDriver: storage.databaseDriver,
    DatePicker: device.datePicker.DatePicker,
    documentPicker: {
      pickFile: appProcess.guard(async () => {
        const answer = device.documentAnswers.shift() ?? 'cancelled';
        return answer === 'cancelled' ? null : device.createExternalFile(answer);
      }),
    },
    fileSystem: storage.fileSystem,
    haptics: {
      playSuccess: appProcess.guardEffect(() => device.playedHaptics.push('success')),
      playError: appProcess.guardEffect(() => device.playedHaptics.push('error')),
      playSelection: appProcess.guardEffect(() => device.playedHaptics.push('selection')),
    },
    imageEncoder: {
      encodeJpeg: appProcess.guard(async ({ source, targetPath, maxEdgePx, quality }) => {
        const jpeg = await getCachedJpeg(fileSystem.readFile(source), maxEdgePx, quality);
        await storage.writeFile(targetPath, jpeg.bytes);
        return jpeg.size;
      }),
    },
    incomingFiles: {
      subscribe: appProcess.guardSubscription((listener) =>
        device.incomingFiles.subscribe(listener),
      ),
    },
    notificationScheduler: {
      getPermission: appProcess.guard(() => scheduler.getPermission()),
      requestPermission: appProcess.guard(() => scheduler.requestPermission()),
      listScheduled: appProcess.guard(() => scheduler.listScheduled()),
      schedule: appProcess.guard((notification) => scheduler.schedule(notification)),
      cancel: appProcess.guard((notificationId) => scheduler.cancel(notificationId)),
      subscribeToTaps: appProcess.guardSubscription((listener) =>
        scheduler.subscribeToTaps(listener),
      ),
    },
    photoPicker: {
      takePhoto: appProcess.guard(() => {
        device.cameraLaunchCount += 1;
        return pickPhotos(device.cameraAnswers);
      }),
      pickPhotos: appProcess.guard(async (selectionLimit) => {
        if (selectionLimit < 1) throw new Error(`selectionLimit ${selectionLimit} is below 1`);
        device.gallerySelectionLimits.push(selectionLimit);
        return pickPhotos(device.galleryAnswers);
      }),
      getPendingPhotos: appProcess.guard(async () =>
        device.pendingPhotos.splice(0).map((bytes) => device.createExternalFile(bytes)),
      ),
    },
    printer: {
      printToFile: appProcess.guard(async (options) => {
        device.printJobs.push(options);
        await storage.writeFile(options.targetPath, await device.renderPdf(options));
      }),
      previewPdf: appProcess.guard(async (path) => {
        if (!fileSystem.hasFile(path)) throw new Error(`Preview path ${path} does not exist`);
        device.previewedPaths.push(path);
      }),
    },
    shareSheet: {
      shareFiles: appProcess.guard(async (options) => {
        const files = options.paths.map((path) => {
          if (!path.startsWith('cache/')) throw new Error(`Shared path ${path} is outside cache/`);
          return { name: getFileName(path), bytes: fileSystem.readFile(path) };
        });
        device.sharedFiles.push({ ...options, files });
      }),
    },
    viewCapture: {
      captureView: appProcess.guard(async (_view, options) => {
        device.viewCaptures.push(options);
        const bytes = await createTestImage(options.size, options.format);
        await storage.writeFile(options.targetPath, bytes);
      }),
    },
  };
}
