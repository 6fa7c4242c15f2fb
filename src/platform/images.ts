import type { View } from 'react-native';

import type { FilePath } from '../domain/file-path';
import type { ExternalFile } from './file-system';

export interface ImageSize {
  width: number;
  height: number;
}

export type PhotoPickerResult =
  | { status: 'picked'; files: ExternalFile[] }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickerResult>;
  /** `selectionLimit` is at least 1. Some Android galleries ignore it and return more files. */
  pickPhotos(selectionLimit: number): Promise<PhotoPickerResult>;
  /** Returns, once, the result of a picker that was open when the process was terminated. */
  getPendingPhotos(): Promise<ExternalFile[]>;
}

export interface JpegEncodingOptions {
  source: FilePath | ExternalFile;
  targetPath: FilePath;
  maxEdgePx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageEncoder {
  /**
   * Writes an upright JPEG without metadata, never enlarged, with transparency flattened on white.
   * Rejects if `source` cannot be decoded.
   */
  encodeJpeg(options: JpegEncodingOptions): Promise<ImageSize>;
}

export interface ViewCaptureOptions {
  targetPath: FilePath;
  format: 'jpg' | 'png';
  /** Output size in pixels. The view must be laid out at this size divided by the pixel ratio. */
  size: ImageSize;
}

export interface ViewCapture {
  captureView(view: View, options: ViewCaptureOptions): Promise<void>;
}
