import type { AuditInput } from './records/audit';

/** What a location suggests for a new audit. Both fields are empty without a location. */
export type LocationPrefill = Pick<AuditInput, 'title' | 'contactId'>;

export function suggestAuditTitle(locationName: string): string {
  return `${locationName} safety audit`;
}

export function suggestFollowUpTitle(locationName: string): string {
  return `${locationName} follow-up audit`;
}

/** Replaces the values that are empty or still the previous location's suggestions. */
export function applyLocationPrefill(
  values: LocationPrefill,
  previousPrefill: LocationPrefill,
  prefill: LocationPrefill,
): LocationPrefill {
  function chooseValue(name: keyof LocationPrefill): string {
    const isEdited = values[name].trim() !== '' && values[name] !== previousPrefill[name];
    return isEdited ? values[name] : prefill[name];
  }
  return { title: chooseValue('title'), contactId: chooseValue('contactId') };
}
