import { getFileName, joinPath, type FilePath } from '../../domain/file-path';
import { databaseEntryName } from '../../formats/backup/backup-manifest';
import { replaceAllRows, type ImageRename } from '../../storage/replace-all-rows';
import { createImagePath, writeImageFiles } from '../files/image-files';
import { reportProgress, scaleProgress, type JobOptions } from '../files/job-progress';
import { assertPinEntered } from '../pin/pin-guard';
import type { ServiceContext } from '../service-context';
import { measureFiles } from './measure-files';
import { runBackupJob } from './run-backup-job';
import type { StagedBackup } from './stage-backup';

const imagesPerProgressReport = 20;

/**
 * Returns the images that this device lacks. Image files are immutable, so a stored file of the
 * same name and size is the same image. One of another size is damaged, but current rows may refer
 * to it until the commit, so the backup's image gets a new name.
 */
async function planImageMoves(
  context: ServiceContext,
  { images }: StagedBackup,
  options: JobOptions,
): Promise<ImageRename[]> {
  const paths = images.map(({ path }) => path);
  const storedSizes = await measureFiles(context, paths, options);
  return images
    .filter(({ path, sizeBytes }) => storedSizes.get(path) !== sizeBytes)
    .map(({ path }) => ({
      snapshotPath: path,
      storedPath: storedSizes.has(path)
        ? createImagePath(context, path.endsWith('.png') ? 'png' : 'jpg')
        : path,
    }));
}

/** Replaces all data with `staged`. After a failure or termination the data is entirely old. */
export async function restoreBackup(
  context: ServiceContext,
  staged: StagedBackup,
  options: JobOptions = {},
): Promise<void> {
  await assertPinEntered(context, 'restoreBackup');
  const getStagedPath = (name: string): FilePath => joinPath(staged.directoryPath, name);
  await runBackupJob(context, options, async () => {
    const moves = await planImageMoves(context, staged, scaleProgress(options, 0, 0.1));
    const newPaths = moves.map(({ storedPath }) => storedPath);
    await writeImageFiles(context, newPaths, async () => {
      const moveOptions = scaleProgress(options, 0.1, 0.9);
      for (const [index, { snapshotPath, storedPath }] of moves.entries()) {
        if (index % imagesPerProgressReport === 0) {
          await reportProgress(moveOptions, index / moves.length);
        }
        const stagedPath = getStagedPath(getFileName(snapshotPath));
        await context.platform.fileSystem.moveFile(stagedPath, storedPath);
      }
      await reportProgress(moveOptions, 1);
      const renames = moves.filter(({ snapshotPath, storedPath }) => snapshotPath !== storedPath);
      await replaceAllRows(context.storage, getStagedPath(databaseEntryName), renames);
    });
  });
  context.authorizedPinScopes.clear();
}
