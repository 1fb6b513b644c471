import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { InspectionsScreen } from '../screens/InspectionsScreen';
import { ReferenceScreen } from '../screens/ReferenceScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { MainTabParams } from './routes';
import { TabBar, useTabBarPosition } from './TabBar';

const Tabs = createBottomTabNavigator<MainTabParams>();

export function MainTabs() {
  const tabBarPosition = useTabBarPosition();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tabs.Screen name="Inspections" component={InspectionsScreen} />
      <Tabs.Screen name="Reference" component={ReferenceScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
