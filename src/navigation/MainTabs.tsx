import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { PlanScreen } from '@/features/plan/screens/PlanScreen';
import { ProgressScreen } from '@/features/progress/screens/ProgressScreen';

import { ConnectTab } from './ConnectTab';
import { TabBar } from './TabBar';
import { TodayTab } from './TodayTab';

export const MainTabs = createBottomTabNavigator({
  tabBar: (tabBarProps) => <TabBar {...tabBarProps} />,
  screenOptions: { headerShown: false },
  // In display order: Today, Plan, Progress, Connect.
  screens: {
    Today: TodayTab,
    Plan: PlanScreen,
    Progress: ProgressScreen,
    Connect: ConnectTab,
  },
});
