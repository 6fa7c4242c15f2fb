import { z } from 'zod';

import type { FilePath } from '../domain/file-path';
import { imagePathSchema } from '../domain/records/fields';
import { selectAll } from './sql';
import type { Storage } from './storage';

const isReferencedSql = `(
  EXISTS (SELECT 1 FROM photos WHERE filePath = queue.path)
  OR EXISTS (SELECT 1 FROM photos WHERE annotatedPath = queue.path)
  OR EXISTS (SELECT 1 FROM photos WHERE thumbnailPath = queue.path)
  OR EXISTS (SELECT 1 FROM signatures WHERE imagePath = queue.path)
  OR EXISTS (SELECT 1 FROM settings WHERE companyLogoPath = queue.path)
  OR queue.path IN (SELECT path FROM draftImages)
)`;

/** Records `paths` before their files are written, so that a later launch can delete orphans. */
export async function enqueueNewImages(
  storage: Storage,
  paths: readonly FilePath[],
  launchId: string,
): Promise<void> {
  await storage.runExclusive((database) =>
    database.query('INSERT OR REPLACE INTO imageCleanupQueue SELECT value, ? FROM json_each(?)', [
      launchId,
      JSON.stringify(paths),
    ]),
  );
}

/** Omits the new files of launch `launchId`, which an editor may still hold without a row. */
export async function readOrphanedImages(
  storage: Storage,
  launchId: string,
  limit: number,
): Promise<FilePath[]> {
  const rows = await storage.runExclusive((database) =>
    selectAll(
      database,
      z.object({ path: imagePathSchema }),
      `SELECT path FROM imageCleanupQueue AS queue
       WHERE launchId IS NOT ? AND NOT ${isReferencedSql} LIMIT ?`,
      [launchId, limit],
    ),
  );
  return rows.map(({ path }) => path);
}

export async function dequeueImages(storage: Storage, paths: readonly FilePath[]): Promise<void> {
  await storage.runExclusive((database) =>
    database.query('DELETE FROM imageCleanupQueue WHERE path IN (SELECT value FROM json_each(?))', [
      JSON.stringify(paths),
    ]),
  );
}

/** A trigger enqueues each of these files again when its row or draft is changed or deleted. */
export async function dequeueReferencedImages(storage: Storage): Promise<void> {
  await storage.runExclusive((database) =>
    database.query(`DELETE FROM imageCleanupQueue AS queue WHERE ${isReferencedSql}`),
  );
}
