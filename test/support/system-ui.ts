import type { FilePath } from '../../src/domain/file-path';
import type { LifecycleState } from '../../src/platform/device';
import type { PrintOptions, ShareOptions } from '../../src/platform/documents';
import type { ExternalFile } from '../../src/platform/file-system';
import type { ViewCaptureOptions } from '../../src/platform/images';
import { createDatePickerStandIn } from './date-picker-stand-in';
import { EventQueue } from './event-queue';

const emptyPdf = [
  '%PDF-1.4',
  '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
  '2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj',
  '3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj',
  'trailer <</Root 1 0 R>>',
  '%%EOF',
].join('\n');

/** The bytes of each picked image, or the reason why there is none. */
export type PhotoPickerAnswer = Uint8Array[] | 'cancelled' | 'permissionDenied';

/** One opening of the share sheet, with the contents that the files had at that moment. */
export interface ShareCall extends ShareOptions {
  files: { name: string; bytes: Uint8Array }[];
}

/** What the app showed through the operating system, and what the user will answer next. */
export class SystemUi {
  readonly sharedFiles: ShareCall[] = [];
  readonly printJobs: PrintOptions[] = [];
  readonly previewedPaths: FilePath[] = [];
  readonly openedUrls: string[] = [];
  readonly viewCaptures: ViewCaptureOptions[] = [];
  readonly playedHaptics: ('success' | 'error' | 'selection')[] = [];
  readonly gallerySelectionLimits: number[] = [];
  readonly datePicker = createDatePickerStandIn();
  cameraLaunchCount = 0;
  systemSettingsOpenCount = 0;
  isSplashScreenVisible = true;
  colorScheme: 'system' | 'light' | 'dark' = 'system';

  /** Returns the bytes of the printed file. Replace it to print differently, fail or hang. */
  renderPdf: (options: PrintOptions) => Promise<Uint8Array> = async () => Buffer.from(emptyPdf);

  readonly cameraAnswers: PhotoPickerAnswer[] = [];
  readonly galleryAnswers: PhotoPickerAnswer[] = [];
  readonly documentAnswers: (Uint8Array | 'cancelled')[] = [];
  pendingPhotos: Uint8Array[] = [];
  readonly incomingFiles = new EventQueue<ExternalFile>();
  readonly lifecycleListeners = new Set<(state: LifecycleState) => void>();

  /** Without a queued result, the camera returns a new, distinct JPEG. */
  queueCameraResult(answer: Uint8Array | 'cancelled' | 'permissionDenied') {
    this.cameraAnswers.push(typeof answer === 'string' ? answer : [answer]);
  }

  /** Without a queued result, the gallery returns one new, distinct JPEG. */
  queueGalleryResult(answer: PhotoPickerAnswer) {
    this.galleryAnswers.push(answer);
  }

  /** Without a queued result, the document picker is cancelled. */
  queueDocumentResult(answer: Uint8Array | 'cancelled') {
    this.documentAnswers.push(answer);
  }

  /** Sets the result of a picker that was open when the process was terminated. */
  setPendingPhotos(photos: Uint8Array[]) {
    this.pendingPhotos = [...photos];
  }

  setLifecycle(state: LifecycleState) {
    this.lifecycleListeners.forEach((listener) => listener(state));
  }

  /** Returns the first file of the latest share. */
  getLastSharedFile() {
    const file = this.sharedFiles.at(-1)?.files[0];
    if (!file) throw new Error('No file has been shared');
    return file;
  }
}
