import { runInBackground } from '../run-in-background';
import type { ServiceContext } from '../service-context';
import type { StagedBackup } from './stage-backup';

/** Never rejects, because the next launch deletes whatever remains. */
export function discardStagedBackup(context: ServiceContext, staged: StagedBackup): Promise<void> {
  return runInBackground('discardStagedBackup', () =>
    context.platform.fileSystem.deleteEntry(staged.directoryPath),
  );
}
