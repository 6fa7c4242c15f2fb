import type { ArchiveEntry } from '../../platform/documents';
import { BundleAsBackupError, NotABackupError } from './backup-errors';
import { databaseEntryName, manifestEntryName, maxManifestBytes } from './backup-manifest';

/** The leading bytes that `assertZipSignature` needs to recognize a bundle. */
export const signatureByteCount = 65_536;

const zipSignature = 'PK\x03\x04';
const bundlePattern = /^\s*\{[^]*"bundleId"\s*:/;
/** Excludes directories, path traversal, and names that differ only in case. */
const entryNamePattern = /^[a-z0-9][a-z0-9.-]{0,99}$/;

export function assertZipSignature(leadingBytes: Uint8Array): void {
  const text = new TextDecoder().decode(leadingBytes);
  if (text.startsWith(zipSignature)) return;
  throw bundlePattern.test(text) ? new BundleAsBackupError() : new NotABackupError();
}

/** Checks what can be known before extraction. */
export function assertBackupEntries(entries: readonly ArchiveEntry[]): void {
  const sizesByName = new Map(entries.map(({ name, sizeBytes }) => [name, sizeBytes]));
  const manifestBytes = sizesByName.get(manifestEntryName);
  if (manifestBytes === undefined) throw new NotABackupError();
  if (manifestBytes > maxManifestBytes) {
    throw new Error(`manifestBytes ${manifestBytes} exceeds ${maxManifestBytes}`);
  }
  if (!sizesByName.has(databaseEntryName)) throw new Error(`entries lacks ${databaseEntryName}`);
  if (sizesByName.size < entries.length) throw new Error('entries has a duplicate name');
  const invalidEntry = entries.find(
    ({ name, sizeBytes }) => !entryNamePattern.test(name) || sizeBytes < 0,
  );
  if (invalidEntry) throw new Error(`entry ${invalidEntry.name} has an invalid name or size`);
}
