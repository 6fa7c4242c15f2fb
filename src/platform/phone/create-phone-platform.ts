import type { Platform } from '../platform';
import { appShell } from './app-shell';
import { archiver } from './archiver';
import { crypto } from './crypto';
import { databaseDriver } from './database-driver';
import { DatePicker } from './date-picker';
import { createDocumentPicker } from './document-picker';
import { fileSystem } from './file-system';
import { haptics } from './haptics';
import { imageEncoder } from './image-encoder';
import { createIncomingFiles } from './incoming-files';
import { createNotificationScheduler } from './notification-scheduler';
import { createPhotoPicker } from './photo-picker';
import { createPickedFileStore } from './picked-file-store';
import { printer } from './printer';
import { shareSheet } from './share-sheet';
import { viewCapture } from './view-capture';

/** `imageEncoder` requires `ImageFlattenerHost` to be mounted beside the app. */
export function createPhonePlatform(): Platform {
  const pickedFileStore = createPickedFileStore();

  return {
    appShell,
    archiver,
    clock: { getEpochMs: () => Date.now() },
    crypto,
    databaseDriver,
    DatePicker,
    documentPicker: createDocumentPicker(pickedFileStore),
    fileSystem,
    haptics,
    imageEncoder,
    incomingFiles: createIncomingFiles(pickedFileStore),
    notificationScheduler: createNotificationScheduler(),
    photoPicker: createPhotoPicker(pickedFileStore),
    printer,
    shareSheet,
    viewCapture,
  };
}
