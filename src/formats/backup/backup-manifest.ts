import { z } from 'zod';

import { imagePathSchema, timestampSchema } from '../../domain/records/fields';
import { NewerBackupError, NotABackupError } from './backup-errors';

export const manifestEntryName = 'manifest.json';
export const databaseEntryName = 'database.sqlite';
export const maxManifestBytes = 20_000_000;

const formatName = 'safety-audit-backup';
const formatVersion = 1;

const identitySchema = z.object({ format: z.literal(formatName) });

/** Every future format version keeps these fields. */
const versionSchema = identitySchema.extend({
  formatVersion: z.int().positive(),
  /** The snapshot's `PRAGMA user_version`. */
  schemaVersion: z.int().positive(),
});

const manifestSchema = versionSchema.extend({
  createdAt: timestampSchema,
  /** Images that a row refers to, but that the device had already lost. */
  missingImagePaths: z.array(imagePathSchema),
});

export type BackupManifest = z.infer<typeof manifestSchema>;

export function encodeManifest(
  fields: Omit<BackupManifest, 'format' | 'formatVersion'>,
): Uint8Array {
  const manifest: BackupManifest = { format: formatName, formatVersion, ...fields };
  return new TextEncoder().encode(JSON.stringify(manifest, null, 2));
}

export function decodeManifest(bytes: Uint8Array, maxSchemaVersion: number): BackupManifest {
  const json: unknown = JSON.parse(new TextDecoder().decode(bytes));
  if (!identitySchema.safeParse(json).success) throw new NotABackupError();
  const versions = versionSchema.parse(json);
  if (versions.formatVersion > formatVersion || versions.schemaVersion > maxSchemaVersion) {
    throw new NewerBackupError();
  }
  return manifestSchema.parse(json);
}
