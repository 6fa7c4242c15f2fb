import {
  applySeverityDeletion,
  applySeverityEdit,
  applySeverityMove,
  type SeverityInput,
} from '../../domain/edit-severities';
import { UserFacingError } from '../../domain/errors';
import { formatFindingCount } from '../../domain/text';
import { readSettings } from '../../storage/settings-records';
import { readSeverityUsage, writeSeverityChange } from '../../storage/severity-records';
import { assertSeveritiesUnlocked } from '../pin/pin-guard';
import type { ServiceContext } from '../service-context';

/** Changes the severity `input.id`, or adds it as the most severe. */
export async function saveSeverity(context: ServiceContext, input: SeverityInput): Promise<void> {
  await assertSeveritiesUnlocked(context);
  await writeSeverityChange(context.storage, (severities) => applySeverityEdit(severities, input));
}

export async function moveSeverity(
  context: ServiceContext,
  id: string,
  targetRank: number,
): Promise<void> {
  await assertSeveritiesUnlocked(context);
  await writeSeverityChange(context.storage, (severities) =>
    applySeverityMove(severities, id, targetRank),
  );
}

/** Rejects if a finding has the severity `id`. */
export async function deleteSeverity(context: ServiceContext, id: string): Promise<void> {
  const { storage } = context;
  await assertSeveritiesUnlocked(context);
  const findingCount = (await readSeverityUsage(storage)).get(id) ?? 0;
  if (findingCount > 0) {
    throw new UserFacingError(
      `Used by ${formatFindingCount(findingCount, await readSettings(storage))}`,
      'A severity in use cannot be deleted. You can rename it instead.',
    );
  }
  await writeSeverityChange(storage, (severities) => applySeverityDeletion(severities, id), id);
}
