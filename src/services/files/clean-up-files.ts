import type { ServiceContext } from '../service-context';
import { deleteUnreferencedImages } from './delete-unreferenced-images';
import { deleteExcessReducedCopies } from './reduced-copies';
import { deleteEarlierJobFiles } from './run-file-job';

/** Deletes what earlier launches left behind. Runs once, after start-up. */
export async function cleanUpFiles(context: ServiceContext): Promise<void> {
  await deleteEarlierJobFiles(context);
  await deleteUnreferencedImages(context);
  await deleteExcessReducedCopies(context);
}
