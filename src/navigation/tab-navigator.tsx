import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AuditListScreen } from '../screens/audit-list/audit-list-screen';
import { DirectoryScreen } from '../screens/directory/directory-screen';
import { DueScreen } from '../screens/due/due-screen';
import { InsightsScreen } from '../screens/insights/insights-screen';
import type { TabParamList } from './routes';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Audits" component={AuditListScreen} />
      <Tabs.Screen name="Due" component={DueScreen} />
      <Tabs.Screen name="Insights" component={InsightsScreen} />
      <Tabs.Screen name="Directory" component={DirectoryScreen} />
    </Tabs.Navigator>
  );
}
