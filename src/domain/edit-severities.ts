import { z } from 'zod';

import { UserFacingError } from './errors';
import { maxSeverityCount, minSeverityCount } from './limits';
import { upsertRecord } from './record-list';
import { severityNameSchema, severitySchema, type Severity } from './records/severity';
import { normalizeSearchText } from './search-terms';
import { sanitizeText } from './text';

export type SeverityInput = Omit<Severity, 'rank'>;

export interface SeverityFormValues {
  name: string;
  dueDaysText: string;
}

export const minSeverityCountMessage = `Keep at least ${minSeverityCount} severities.`;
export const maxSeverityCountMessage = `You can have at most ${maxSeverityCount} severities.`;
const duplicateNameMessage = 'Another severity has this name.';

function isNameTaken(severities: readonly Severity[], id: string, name: string): boolean {
  const normalizedName = normalizeSearchText(sanitizeText(name));
  return severities.some(
    (severity) => severity.id !== id && normalizeSearchText(severity.name) === normalizedName,
  );
}

function isDueDaysText(text: string): boolean {
  return /^\d+$/.test(text) && severitySchema.shape.defaultDueDays.safeParse(Number(text)).success;
}

/** Validates the form of the new or stored severity `id` against the other `severities`. */
export function createSeverityFormSchema(
  severities: readonly Severity[],
  id: string,
): z.ZodType<SeverityFormValues, SeverityFormValues> {
  const { maxValue } = severitySchema.shape.defaultDueDays;
  return z.object({
    name: severityNameSchema.refine(
      (name) => !isNameTaken(severities, id, name),
      duplicateNameMessage,
    ),
    dueDaysText: z.string().trim().refine(isDueDaysText, `Enter a number from 0 to ${maxValue}.`),
  });
}

function assignRanks(inputs: readonly SeverityInput[]): Severity[] {
  return inputs.map((input, rank) => ({ ...input, rank }));
}

/** `severities` is ordered by rank, here and below. A new severity becomes the most severe. */
export function applySeverityEdit(
  severities: readonly Severity[],
  input: SeverityInput,
): Severity[] {
  if (isNameTaken(severities, input.id, input.name)) {
    throw new UserFacingError('Choose another name', duplicateNameMessage);
  }
  const inputs = upsertRecord<SeverityInput>(severities, input);
  if (inputs.length > maxSeverityCount) {
    throw new UserFacingError('Too many severities', maxSeverityCountMessage);
  }
  return assignRanks(inputs);
}

export function applySeverityMove(
  severities: readonly Severity[],
  id: string,
  targetRank: number,
): Severity[] {
  const reordered = severities.filter((severity) => severity.id !== id);
  reordered.splice(targetRank, 0, ...severities.filter((severity) => severity.id === id));
  return assignRanks(reordered);
}

export function applySeverityDeletion(severities: readonly Severity[], id: string): Severity[] {
  const remaining = severities.filter((severity) => severity.id !== id);
  if (remaining.length < minSeverityCount) {
    throw new UserFacingError('This severity is needed', minSeverityCountMessage);
  }
  return assignRanks(remaining);
}
