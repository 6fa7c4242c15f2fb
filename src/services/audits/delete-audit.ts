import { tryDeleteUnreferencedImages } from '../files/delete-unreferenced-images';
import type { ServiceContext } from '../service-context';
import { changeAudits } from './change-audit';

/** `onCommit` runs once the rows are gone, before the slower deletion of the image files. */
export async function deleteAudit(
  context: ServiceContext,
  auditId: string,
  onCommit?: () => void,
): Promise<void> {
  await changeAudits(context, [auditId], () => []);
  onCommit?.();
  await tryDeleteUnreferencedImages(context);
}
