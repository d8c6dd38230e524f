import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ComponentType, lazy, type ReactElement } from 'react';

import BatchesScreen from '@/app/batches/batches-screen';
import { screenLayout } from '@/app/navigation/screen-layout';
import { TabBar } from '@/components/tab-bar';
import { Icon, type IconName } from '@/components/ui/icon';
import type { TabRoutes } from '@/lib/routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS: [keyof TabRoutes, IconName, ComponentType][] = [
  ['Batches', 'egg', BatchesScreen],
  ['Dashboard', 'bar-chart-2', lazy(() => import('@/app/dashboard/dashboard-screen'))],
  ['Stories', 'message-circle', lazy(() => import('@/app/stories/stories-screen'))],
  ['Guides', 'book-open', lazy(() => import('@/app/guides/guides-screen'))],
  ['Settings', 'settings', lazy(() => import('@/app/settings/settings-screen'))],
];

export function TabsNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(([name, icon, component]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarIcon: ({ focused, size }) => (
              <Icon name={icon} size={size} tone={focused ? 'primary' : 'muted-foreground'} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
