import type { FilePath } from '../domain/file-path';
import type { ExternalFile } from './file-system';

export interface PrintOptions {
  /** Self-contained HTML: images and fonts are `data:` URIs. */
  html: string;
  paperSize: 'a4' | 'letter';
  /** iOS takes page margins from here; Android takes them from the `@page` rule in `html`. */
  marginPt: number;
  targetPath: FilePath;
}

export interface Printer {
  /** Has no lock and no timeout; the caller provides both. */
  printToFile(options: PrintOptions): Promise<void>;
  /** Can resolve before the preview closes, so the file must stay until the next launch. */
  previewPdf(path: FilePath): Promise<void>;
}

export interface ShareOptions {
  /** Files below `cache/`; Android cannot share from the document directory. */
  paths: readonly FilePath[];
  mimeType: string;
  subject: string;
  message?: string;
}

export interface ShareSheet {
  /** Resolves on cancellation too, because the result does not prove delivery. */
  shareFiles(options: ShareOptions): Promise<void>;
}

export interface DocumentPicker {
  /** Returns null on cancellation. */
  pickFile(): Promise<ExternalFile | null>;
}

export interface IncomingFiles {
  /**
   * Reports each file that another app opens with this one, including the file that launched the
   * app, once. Returns the unsubscribe function.
   */
  subscribe(listener: (file: ExternalFile) => void): () => void;
}

export interface ArchiveEntry {
  name: string;
  sizeBytes: number;
}

export interface ArchiveJobOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** The caller serializes calls and deletes partial output after a rejection. */
export interface Archiver {
  /** Writes a new, uncompressed zip archive that stores each file under its base name. */
  createArchive(
    sourcePaths: readonly FilePath[],
    targetPath: FilePath,
    options?: ArchiveJobOptions,
  ): Promise<void>;
  listEntries(archivePath: FilePath): Promise<ArchiveEntry[]>;
  /** Applies no size limit. `targetDirectoryPath` must exist. */
  extractArchive(
    archivePath: FilePath,
    targetDirectoryPath: FilePath,
    options?: ArchiveJobOptions,
  ): Promise<void>;
}
