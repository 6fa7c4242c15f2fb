import type { FilePath } from '../domain/file-path';

/** A file that a picker or another app provides. The URI is opaque outside the adapters. */
export interface ExternalFile {
  uri: string;
}

/** Every write rejects if the parent directory is missing or the disk is full. */
export interface FileSystem {
  /** Creates missing parents too. Resolves if the directory exists. */
  createDirectory(path: FilePath): Promise<void>;
  /** Returns entry names, or an empty array if the directory is missing. */
  listDirectory(path: FilePath): Promise<string[]>;
  /** Returns null if the file is missing. */
  getFileSize(path: FilePath): Promise<number | null>;
  /** Returns the recursive size in bytes, or 0 if the directory is missing. */
  getDirectorySize(path: FilePath): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(path: FilePath, offset: number, byteCount: number): Promise<Uint8Array>;
  readBase64(path: FilePath): Promise<string>;
  /** Creates the file if it is missing. */
  appendBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** Decodes `base64` into a new file. The decoder does not validate its input. */
  writeBase64(path: FilePath, base64: string): Promise<void>;
  /** Rejects if `targetPath` exists. */
  copyFile(source: FilePath | ExternalFile, targetPath: FilePath): Promise<void>;
  /** Rejects if `targetPath` exists. */
  moveFile(sourcePath: FilePath, targetPath: FilePath): Promise<void>;
  /** Deletes a file, or a directory with its contents. Resolves if the entry is missing. */
  deleteEntry(path: FilePath): Promise<void>;
  /** Returns a URI that an image component can load. */
  getImageUri(path: FilePath): string;
}
