import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { Tab, TabName } from '@/types/navigation';

import { TabBar } from './TabBar';
import { centreTabs, patientTabs } from './tabs';

const BottomTabs = createBottomTabNavigator<Record<TabName, undefined>>();

function TabNavigator({ tabs }: { tabs: Partial<Record<TabName, Tab>> }) {
  return (
    <BottomTabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {Object.entries(tabs).map(([name, { component }]) => (
        <BottomTabs.Screen key={name} name={name as TabName} component={component} />
      ))}
    </BottomTabs.Navigator>
  );
}

export function PatientTabs() {
  return <TabNavigator tabs={patientTabs} />;
}

export function CentreTabs() {
  return <TabNavigator tabs={centreTabs} />;
}
