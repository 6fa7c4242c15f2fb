import { deleteUnreferencedImages } from '../files/delete-unreferenced-images';
import { runInBackground } from '../run-in-background';
import type { ServiceContext } from '../service-context';
import { changeAudits } from './change-audit';

export async function deleteAudit(context: ServiceContext, auditId: string): Promise<void> {
  await changeAudits(context, [auditId], () => []);
  await runInBackground('deleteUnreferencedImages', () => deleteUnreferencedImages(context));
}
