import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Clock } from '../src/platform/device';
import type { Platform } from '../src/platform/platform';
import {
  createBrowserAppShell,
  createBrowserCrypto,
  createSilentHaptics,
} from './stand-ins/browser-device';
import { createBrowserFileSystem } from './stand-ins/browser-file-system';
import { createBrowserPrinter } from './stand-ins/browser-printer';
import { createCanvasImageEncoder } from './stand-ins/canvas-image-encoder';
import { DateInput } from './stand-ins/date-input';
import { createDownloadShareSheet } from './stand-ins/download-share-sheet';
import type { EntryStore } from './stand-ins/entry-store';
import {
  createDroppedFiles,
  createFileInputDocumentPicker,
  createFileInputPhotoPicker,
} from './stand-ins/file-inputs';
import { createMemoryNotificationScheduler } from './stand-ins/memory-notification-scheduler';
import { createSqlJsDatabaseDriver, type SqlJsDriverOptions } from './stand-ins/sql-js-database';
import { createSvgViewCapture } from './stand-ins/svg-view-capture';
import { createZipArchiver } from './stand-ins/zip-archiver';

export async function createBrowserPlatform(
  entryStore: EntryStore,
  clock: Clock,
  driverOptions?: SqlJsDriverOptions,
): Promise<Platform> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const fileSystem = createBrowserFileSystem(entryStore);
  const printer = createBrowserPrinter(fileSystem);
  return {
    appShell: createBrowserAppShell(),
    archiver: createZipArchiver(fileSystem),
    clock,
    crypto: createBrowserCrypto(),
    databaseDriver: createSqlJsDatabaseDriver(sqlJs, fileSystem, driverOptions),
    DatePicker: DateInput,
    documentPicker: createFileInputDocumentPicker(),
    fileSystem,
    haptics: createSilentHaptics(),
    imageEncoder: createCanvasImageEncoder(fileSystem),
    incomingFiles: createDroppedFiles(),
    notificationScheduler: createMemoryNotificationScheduler(),
    photoPicker: createFileInputPhotoPicker(),
    printer,
    shareSheet: createDownloadShareSheet(fileSystem, printer),
    viewCapture: createSvgViewCapture(fileSystem),
  };
}
