import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FindingFilter } from '../domain/finding-filter';

export type TabParamList = {
  Audits: undefined;
  Due: undefined;
  Insights: undefined;
  Directory: undefined;
};

/**
 * An editor's id parameter names a stored record, or the record that saving creates. Creating the
 * id first lets a draft refer to it, and makes a repeated save harmless.
 */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Audit: { auditId: string };
  AuditEditor: { auditId: string; locationId?: string };
  AuditTimeline: { auditId: string };
  ReorderFindings: { auditId: string };
  FollowUp: { previousAuditId: string };
  Finding: { auditId: string; findingId: string };
  FindingEditor: { auditId: string; findingId: string; startsWithCamera?: boolean };
  FindingList: { title: string; subtitle?: string; filter: FindingFilter };
  Signature: { auditId: string };
  Response: { auditId: string; findingId?: string };
  Review: { auditId: string; findingId?: string };
  Verification: { auditId: string; findingId: string };
  Location: { locationId: string };
  LocationEditor: { locationId: string };
  Contact: { contactId: string };
  ContactEditor: { contactId: string };
  Settings: undefined;
  SeveritySettings: undefined;
  ReportSettings: undefined;
  Backups: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  // React Navigation reads this namespace to type useNavigation.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
