import type { InitialState } from '@react-navigation/native';

import type { Draft } from '../domain/records/draft';
import type { StackParamList } from './routes';

type StackRoute = {
  [Name in keyof StackParamList]: { name: Name; params: StackParamList[Name] };
}[keyof StackParamList];

function getDraftRoutes({ kind, recordId, auditId }: Draft): StackRoute[] {
  if (kind === 'location') return [{ name: 'LocationEditor', params: { locationId: recordId } }];
  if (kind === 'contact') return [{ name: 'ContactEditor', params: { contactId: recordId } }];
  const auditEditorRoute: StackRoute = { name: 'AuditEditor', params: { auditId: recordId } };
  // Only the draft of a new audit has no stored audit.
  if (auditId === null) return [auditEditorRoute];
  const auditRoute: StackRoute = { name: 'Audit', params: { auditId } };
  const params = { auditId, findingId: recordId };
  switch (kind) {
    case 'audit':
      return [auditRoute, auditEditorRoute];
    case 'finding':
      return [auditRoute, { name: 'FindingEditor', params }];
    case 'review':
      return [auditRoute, { name: 'Review', params }];
    case 'verification':
      return [auditRoute, { name: 'Verification', params }];
    case 'response':
      return [
        { name: 'Response', params: { auditId } },
        { name: 'Response', params },
      ];
  }
}

/** Reopens the editors that were open when the process was terminated. `drafts` is oldest first. */
export function getInitialState(drafts: readonly Draft[]): InitialState {
  const routesByJson = new Map(
    drafts.flatMap(getDraftRoutes).map((route) => [JSON.stringify(route), route]),
  );
  return { routes: [{ name: 'Tabs' }, ...routesByJson.values()] };
}
