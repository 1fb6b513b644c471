import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';

import { InspectionHeader } from '@/components/inspection/InspectionHeader';

import { ChecklistScreen } from '../screens/ChecklistScreen';
import { PercScreen } from '../screens/PercScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { SiteScreen } from '../screens/SiteScreen';
import type { InspectionTabParams } from './routes';
import { TabBar, useTabBarPosition } from './TabBar';

const Tabs = createBottomTabNavigator<InspectionTabParams>();

/**
 * The report reads the whole inspection, so it unmounts rather than render on other tabs' edits.
 * `freezeOnBlur` is no alternative: react-native-screens 4.26 can freeze a tab before it is
 * deactivated, and then keeps showing that tab.
 */
function ReportTab() {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.name === 'Report');
  return isSelected ? <ReportScreen /> : null;
}

export function InspectionTabs() {
  const tabBarPosition = useTabBarPosition();
  return (
    <>
      <InspectionHeader />
      <Tabs.Navigator
        backBehavior="none"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition }}
      >
        <Tabs.Screen name="Checklist" component={ChecklistScreen} />
        <Tabs.Screen name="Perc" component={PercScreen} />
        <Tabs.Screen name="Site" component={SiteScreen} />
        <Tabs.Screen name="Report" component={ReportTab} />
      </Tabs.Navigator>
    </>
  );
}
