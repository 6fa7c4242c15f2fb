import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AuditScreen } from '../screens/audit/audit-screen';
import { AuditEditorScreen } from '../screens/audit-editor/audit-editor-screen';
import { AuditTimelineScreen } from '../screens/audit-timeline/audit-timeline-screen';
import { BackupsScreen } from '../screens/backups/backups-screen';
import { ContactScreen } from '../screens/contact/contact-screen';
import { ContactEditorScreen } from '../screens/contact-editor/contact-editor-screen';
import { FindingScreen } from '../screens/finding/finding-screen';
import { FindingEditorScreen } from '../screens/finding-editor/finding-editor-screen';
import { FindingListScreen } from '../screens/finding-list/finding-list-screen';
import { FollowUpScreen } from '../screens/follow-up/follow-up-screen';
import { LocationScreen } from '../screens/location/location-screen';
import { LocationEditorScreen } from '../screens/location-editor/location-editor-screen';
import { PrivacyScreen } from '../screens/privacy/privacy-screen';
import { ReorderFindingsScreen } from '../screens/reorder-findings/reorder-findings-screen';
import { ReportSettingsScreen } from '../screens/report-settings/report-settings-screen';
import { ResponseScreen } from '../screens/response/response-screen';
import { ReviewScreen } from '../screens/review/review-screen';
import { SettingsScreen } from '../screens/settings/settings-screen';
import { SeveritySettingsScreen } from '../screens/severity-settings/severity-settings-screen';
import { SignatureScreen } from '../screens/signature/signature-screen';
import { VerificationScreen } from '../screens/verification/verification-screen';
import type { StackParamList } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Audit" component={AuditScreen} />
      <Stack.Screen name="AuditTimeline" component={AuditTimelineScreen} />
      <Stack.Screen name="Finding" component={FindingScreen} />
      <Stack.Screen name="FindingList" component={FindingListScreen} />
      <Stack.Screen name="Response" component={ResponseScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Location" component={LocationScreen} />
      <Stack.Screen name="Contact" component={ContactScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SeveritySettings" component={SeveritySettingsScreen} />
      <Stack.Screen name="ReportSettings" component={ReportSettingsScreen} />
      <Stack.Screen name="Backups" component={BackupsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />

      {/* Editors are pushed rather than presented: a native modal would cover the overlays. The
          swipe gesture is off because it competes with drawing on the signature pad. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
        <Stack.Screen name="AuditEditor" component={AuditEditorScreen} />
        <Stack.Screen name="ReorderFindings" component={ReorderFindingsScreen} />
        <Stack.Screen name="FollowUp" component={FollowUpScreen} />
        <Stack.Screen name="FindingEditor" component={FindingEditorScreen} />
        <Stack.Screen name="Signature" component={SignatureScreen} />
        <Stack.Screen name="Verification" component={VerificationScreen} />
        <Stack.Screen name="LocationEditor" component={LocationEditorScreen} />
        <Stack.Screen name="ContactEditor" component={ContactEditorScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
