import { z } from 'zod';

import type { AuditDetails } from './audit-data';
import { addDays, toLocalDate, type CalendarDate } from './calendar-date';
import type { FindingEdit } from './edit-findings';
import type { SuggestedValues } from './finding-suggestions';
import { getOwnedPhotos } from './owned-photos';
import { findingInputSchema, type Finding } from './records/finding';
import { photoContentSchema } from './records/photo';
import type { Severity } from './records/severity';

export const findingFormSchema = findingInputSchema.extend({
  photos: z.array(photoContentSchema),
  /** While false, `dueDate` follows the severity. A draft keeps it. */
  isDueDateManual: z.boolean(),
});

export type FindingFormValues = z.infer<typeof findingFormSchema>;

/** What determines a due date that follows the severity. */
export interface DueDateRule {
  severities: readonly Severity[];
  /** The date on which the finding was first recorded. */
  startDate: CalendarDate;
}

export function getDueDateRule(
  severities: readonly Severity[],
  storedFinding: Finding | undefined,
  currentDate: CalendarDate,
): DueDateRule {
  return {
    severities,
    startDate: storedFinding ? toLocalDate(storedFinding.createdAt) : currentDate,
  };
}

function getDefaultDueDate(severityId: string | null, rule: DueDateRule): CalendarDate | null {
  const severity = rule.severities.find(({ id }) => id === severityId);
  return severity ? addDays(rule.startDate, severity.defaultDueDays) : null;
}

/** A stored due date counts as manual unless it equals its severity's default. */
export function getStoredFormValues(
  details: AuditDetails,
  finding: Finding,
  rule: DueDateRule,
): FindingFormValues {
  return findingFormSchema.parse({
    ...finding,
    photos: getOwnedPhotos(details, finding.id),
    isDueDateManual: finding.dueDate !== getDefaultDueDate(finding.severityId, rule),
  });
}

/** The area and the assignee carry over from the audit's most recently recorded finding. */
export function getNewFormValues(
  details: AuditDetails,
  findingId: string,
  defaultReminderDays: number | null,
): FindingFormValues {
  const previousFinding = details.findings.reduce<Finding | undefined>(
    (latest, finding) => (latest && latest.createdAt > finding.createdAt ? latest : finding),
    undefined,
  );
  return {
    id: findingId,
    description: '',
    severityId: '',
    hazardCode: '',
    dueDate: null,
    reminderDaysBefore: defaultReminderDays,
    siteArea: previousFinding?.siteArea ?? '',
    requiredAction: '',
    assigneeName: previousFinding?.assigneeName ?? '',
    photos: [],
    isDueDateManual: false,
  };
}

export function getDueDateForSeverity(
  values: FindingFormValues,
  severityId: string,
  rule: DueDateRule,
): CalendarDate | null {
  return values.isDueDateManual ? values.dueDate : getDefaultDueDate(severityId, rule);
}

/** Keeps a hazard code or required action that the user entered rather than `previousSuggestion`. */
export function mergeSuggestion(
  values: FindingFormValues,
  suggestion: SuggestedValues,
  previousSuggestion: SuggestedValues | null,
): SuggestedValues {
  function mergeText(name: 'hazardCode' | 'requiredAction'): string {
    const isUserText = values[name] !== '' && values[name] !== previousSuggestion?.[name];
    return isUserText ? values[name] : suggestion[name];
  }
  return {
    description: suggestion.description,
    severityId: suggestion.severityId,
    hazardCode: mergeText('hazardCode'),
    requiredAction: mergeText('requiredAction'),
  };
}

export function toFindingEdit(values: FindingFormValues): FindingEdit {
  return { input: findingInputSchema.parse(values), photos: values.photos };
}
