import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { withScreenBoundary } from '@/components/shell/screen-boundary';
import { TabBar } from '@/components/shell/tab-bar';
import { useUser } from '@/store/session';

import { type TabParams, tabs, tabsOfRole } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

export function RoleTabs(): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={withScreenBoundary}
      tabBar={(props) => <TabBar {...props} looks={tabs} />}
    >
      {tabsOfRole[role ?? 'organiser'].map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={tabs[name].component}
          options={{ title: t(tabs[name].title) }}
        />
      ))}
    </Tabs.Navigator>
  );
}
