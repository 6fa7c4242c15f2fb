import { getDraftId, type Draft } from '../../domain/records/draft';
import { deleteRecord } from '../../storage/single-records';
import type { ServiceContext } from '../service-context';

export function discardDraft(
  context: ServiceContext,
  { kind, recordId }: Pick<Draft, 'kind' | 'recordId'>,
): Promise<void> {
  return deleteRecord(context.storage, 'drafts', getDraftId(kind, recordId));
}
