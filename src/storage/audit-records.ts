import type { AuditData, AuditDetails } from '../domain/audit-data';
import { sortByOrder } from '../domain/record-list';
import { auditProfileSchema, type Audit, type AuditProfile } from '../domain/records/audit';
import type { Severity } from '../domain/records/severity';
import type { Database } from '../platform/database';
import type { RowSelection } from './load-records';
import { selectRecords } from './row-codec';
import { selectSettings, selectSeverities } from './settings-records';
import type { Storage } from './storage';
import { auditChildTableNames } from './tables';
import { runWriteTransaction, createIdSelection, type WriteScope } from './write-transaction';

async function selectAuditData(database: Database, auditId: string): Promise<AuditData | null> {
  const [audit] = await selectRecords(database, 'audits', 'WHERE id = ?', [auditId]);
  if (!audit) return null;
  const where = 'WHERE auditId = ? ORDER BY';
  return {
    audit,
    findings: await selectRecords(database, 'findings', `${where} sortOrder, id`, [auditId]),
    responses: await selectRecords(database, 'responses', `${where} revision, id`, [auditId]),
    reviews: await selectRecords(database, 'reviews', `${where} revision, id`, [auditId]),
    photos: await selectRecords(database, 'photos', `${where} sortOrder, id`, [auditId]),
    signatures: await selectRecords(database, 'signatures', `${where} revision, id`, [auditId]),
    bundleLog: await selectRecords(database, 'bundleLog', `${where} rowid`, [auditId]),
    statusEvents: await selectRecords(database, 'statusEvents', `${where} rowid`, [auditId]),
  };
}

async function selectOwnProfile(
  database: Database,
  audit: Audit,
  severities: readonly Severity[],
): Promise<AuditProfile> {
  const [location] = await selectRecords(database, 'locations', 'WHERE id = ?', [audit.locationId]);
  const [contact] = await selectRecords(database, 'contacts', 'WHERE id = ?', [audit.contactId]);
  // Parsing drops the fields that stay on this device, such as the location's notes.
  return auditProfileSchema.parse({
    ...(await selectSettings(database)),
    location,
    contact,
    severityNames: severities.map(({ name }) => name),
  });
}

export function readAuditDetails(storage: Storage, auditId: string): Promise<AuditDetails | null> {
  return storage.runExclusive(async (database) => {
    const data = await selectAuditData(database, auditId);
    if (!data) return null;
    const severities = await selectSeverities(database);
    const profile =
      data.audit.senderProfile ?? (await selectOwnProfile(database, data.audit, severities));
    return { ...data, profile, severities };
  });
}

export function getScopedAudit(scope: WriteScope, auditId: string): AuditData | null {
  const audit = scope.getRecords('audits').find(({ id }) => id === auditId);
  if (!audit) return null;
  const isOwnRecord = (record: { auditId: string }): boolean => record.auditId === auditId;
  return {
    audit,
    findings: sortByOrder(scope.getRecords('findings').filter(isOwnRecord)),
    responses: scope.getRecords('responses').filter(isOwnRecord),
    reviews: scope.getRecords('reviews').filter(isOwnRecord),
    photos: sortByOrder(scope.getRecords('photos').filter(isOwnRecord)),
    signatures: scope.getRecords('signatures').filter(isOwnRecord),
    bundleLog: scope.getRecords('bundleLog').filter(isOwnRecord),
    statusEvents: scope.getRecords('statusEvents').filter(isOwnRecord),
  };
}

export function setScopedAudits(scope: WriteScope, audits: readonly AuditData[]): void {
  scope.setRecords(
    'audits',
    audits.map(({ audit }) => audit),
  );
  for (const tableName of auditChildTableNames) {
    scope.setRecords(
      tableName,
      audits.flatMap((data): AuditData[typeof tableName][number][] => data[tableName]),
    );
  }
}

/**
 * Replaces the audits `auditIds` in one transaction. `applyChange` receives the ones that exist,
 * and returns the ones that exist afterwards.
 */
export function writeAudits(
  storage: Storage,
  auditIds: readonly string[],
  applyChange: (storedAudits: AuditData[]) => AuditData[],
  deletedDraftId?: string,
): Promise<AuditData[]> {
  const selections: RowSelection[] = [
    { tableName: 'audits', column: 'id', ids: auditIds },
    ...auditChildTableNames.map((tableName): RowSelection => ({
      tableName,
      column: 'auditId',
      ids: auditIds,
    })),
    ...(deletedDraftId ? [createIdSelection('drafts', deletedDraftId)] : []),
  ];
  return runWriteTransaction(storage, selections, (scope) => {
    const audits = applyChange(auditIds.flatMap((id) => getScopedAudit(scope, id) ?? []));
    setScopedAudits(scope, audits);
    scope.setRecords('drafts', []);
    return audits;
  });
}
