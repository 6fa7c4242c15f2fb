import { suggestAuditTitle, type LocationPrefill } from '../domain/audit-prefill';
import type { CalendarDate } from '../domain/calendar-date';
import type { AuditInput } from '../domain/records/audit';
import { selectRecords } from './row-codec';
import { selectSettings } from './settings-records';
import type { Storage } from './storage';

export function readLocationPrefill(
  storage: Storage,
  locationId: string,
): Promise<LocationPrefill> {
  return storage.runExclusive(async (database) => {
    const [location] = await selectRecords(database, 'locations', 'WHERE id = ?', [locationId]);
    const [lastAudit] = await selectRecords(
      database,
      'audits',
      'WHERE locationId = ? ORDER BY auditDate DESC, createdAt DESC LIMIT 1',
      [locationId],
    );
    return {
      title: location ? suggestAuditTitle(location.name) : '',
      contactId: lastAudit?.contactId ?? '',
    };
  });
}

/** Returns the name in the settings, or else the one on the newest owned audit. */
function readAuditorName(storage: Storage): Promise<string> {
  return storage.runExclusive(async (database) => {
    const { defaultAuditorName } = await selectSettings(database);
    if (defaultAuditorName !== '') return defaultAuditorName;
    const [lastAudit] = await selectRecords(
      database,
      'audits',
      "WHERE origin = 'owned' ORDER BY createdAt DESC LIMIT 1",
    );
    return lastAudit?.auditorName ?? '';
  });
}

/** `locationId` is empty if no location is chosen yet. */
export async function readNewAuditInput(
  storage: Storage,
  ids: Pick<AuditInput, 'id' | 'locationId'>,
  currentDate: CalendarDate,
): Promise<AuditInput> {
  const prefill = await readLocationPrefill(storage, ids.locationId);
  const auditorName = await readAuditorName(storage);
  return { ...ids, ...prefill, auditorName, auditDate: currentDate, summaryText: '' };
}
