import type { AnswerValues } from '../domain/edit-response';
import { selectRecords } from './row-codec';
import type { Storage } from './storage';

/** Returns the values of the finding's unsent response, or those of an empty answer. */
export function readUnsentAnswer(storage: Storage, findingId: string): Promise<AnswerValues> {
  return storage.runExclusive(async (database) => {
    const [response] = await selectRecords(
      database,
      'responses',
      'WHERE findingId = ? AND sentAt IS NULL',
      [findingId],
    );
    if (!response) return { note: '', outcome: 'fixed', photos: [] };
    const photos = await selectRecords(database, 'photos', 'WHERE ownerId = ? ORDER BY sortOrder', [
      response.id,
    ]);
    return { note: response.note, outcome: response.outcome, photos };
  });
}
