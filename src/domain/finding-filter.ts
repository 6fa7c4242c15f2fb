import type { CalendarDate } from './calendar-date';

/** Both ends are inclusive. A missing end is unbounded. */
export interface DateRange {
  firstDate?: CalendarDate;
  lastDate?: CalendarDate;
}

/** An owned audit refers to a location. A received audit has only the sender's name for it. */
export interface LocationFilter {
  locationId?: string;
  senderLocationName?: string;
}

/**
 * Selects findings across audits; every defined field must match. No filter matches a withdrawn
 * finding, or both a finding and its repeat. `docs/insights.md` defines the terms.
 */
export interface FindingFilter extends LocationFilter {
  state?: 'open' | 'closed' | 'closedOnTime';
  /** Matches this device's severity of that name, and a sender's. */
  severityName?: string;
  hazardCode?: string;
  /** Null matches the findings without a due date. */
  dueRange?: DateRange | null;
  raisedRange?: DateRange;
  closedRange?: DateRange;
  /** Matches the findings that are open, or were raised or closed on this date or later. */
  activeSinceDate?: CalendarDate;
}

export interface NamedLocation {
  name: string;
  filter: LocationFilter;
}

export function isSameLocation(first: LocationFilter, second: LocationFilter): boolean {
  return (
    first.locationId === second.locationId && first.senderLocationName === second.senderLocationName
  );
}
