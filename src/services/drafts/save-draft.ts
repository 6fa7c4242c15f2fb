import { toTimestamp } from '../../domain/calendar-date';
import { getDraftId, type Draft } from '../../domain/records/draft';
import { writeRecord } from '../../storage/single-records';
import type { ServiceContext } from '../service-context';

export type DraftInput = Omit<Draft, 'id' | 'updatedAt'>;

export function saveDraft(context: ServiceContext, input: DraftInput): Promise<void> {
  return writeRecord(context.storage, 'drafts', {
    ...input,
    id: getDraftId(input.kind, input.recordId),
    updatedAt: toTimestamp(context.platform.clock.getEpochMs()),
  });
}
