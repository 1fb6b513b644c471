import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { InspectionHeader } from '@/components/inspection/InspectionHeader';

import { ChecklistScreen } from '../screens/ChecklistScreen';
import { PercScreen } from '../screens/PercScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { SiteScreen } from '../screens/SiteScreen';
import type { InspectionTabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<InspectionTabParams>();

export function InspectionTabs() {
  return (
    <>
      <InspectionHeader />
      <Tabs.Navigator
        backBehavior="none"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
      >
        <Tabs.Screen name="Checklist" component={ChecklistScreen} />
        <Tabs.Screen name="Perc" component={PercScreen} />
        <Tabs.Screen name="Site" component={SiteScreen} />
        <Tabs.Screen name="Report" component={ReportScreen} />
      </Tabs.Navigator>
    </>
  );
}
