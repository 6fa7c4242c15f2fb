import type { ComponentType } from 'react';

import type { DatabaseDriver } from './database';
import type { AppShell, Clock, Crypto, DatePickerProps, Haptics } from './device';
import type { Archiver, DocumentPicker, IncomingFiles, Printer, ShareSheet } from './documents';
import type { FileSystem } from './file-system';
import type { ImageEncoder, PhotoPicker, ViewCapture } from './images';
import type { NotificationScheduler } from './notifications';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Platform {
  appShell: AppShell;
  archiver: Archiver;
  clock: Clock;
  crypto: Crypto;
  databaseDriver: DatabaseDriver;
  DatePicker: ComponentType<DatePickerProps>;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  imageEncoder: ImageEncoder;
  incomingFiles: IncomingFiles;
  notificationScheduler: NotificationScheduler;
  photoPicker: PhotoPicker;
  printer: Printer;
  shareSheet: ShareSheet;
  viewCapture: ViewCapture;
}
