import { type BottomTabScreenProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PropertyFrame } from '@/components/properties/property-frame';
import { withScreenBoundary } from '@/components/shell/screen-boundary';
import { TabBar } from '@/components/shell/tab-bar';

import { lazyScreen, type TabRoute } from './area';
import type { ScreenProps } from './routes';

type PropertyTab = `Property${'Checklist' | 'Calendars' | 'Supplies' | 'Team' | 'Access' | 'Reports'}`;

export type PropertyTabParams = Record<PropertyTab, undefined>;

export type PropertyTabProps = { propertyId: string } & CompositeScreenProps<
  BottomTabScreenProps<PropertyTabParams>,
  ScreenProps<'Property'>
>;

const tabs: Record<PropertyTab, Omit<TabRoute, 'path'>> = {
  PropertyChecklist: {
    title: 'shell.propertyTabs.checklist',
    icon: 'checkbox',
    component: lazyScreen(
      async () => (await import('../organiser/property/checklist')).PropertyChecklistScreen,
    ),
  },
  PropertyCalendars: {
    title: 'shell.propertyTabs.calendars',
    icon: 'calendar',
    component: lazyScreen(
      async () => (await import('../organiser/property/calendars')).PropertyCalendarsScreen,
    ),
  },
  PropertySupplies: {
    title: 'shell.propertyTabs.supplies',
    icon: 'cube',
    component: lazyScreen(
      async () => (await import('../organiser/property/supplies')).PropertySuppliesScreen,
    ),
  },
  PropertyTeam: {
    title: 'shell.tabs.team',
    icon: 'people',
    component: lazyScreen(async () => (await import('../organiser/property/team')).PropertyTeamScreen),
  },
  PropertyAccess: {
    title: 'shell.propertyTabs.access',
    icon: 'key',
    component: lazyScreen(async () => (await import('../organiser/property/access')).PropertyAccessScreen),
  },
  PropertyReports: {
    title: 'shell.propertyTabs.reports',
    icon: 'document-text',
    component: lazyScreen(async () => (await import('../organiser/property/reports')).PropertyReportsScreen),
  },
};

const Tabs = createBottomTabNavigator();

export function PropertyTabs({ route }: ScreenProps<'Property'>): ReactNode {
  const { t } = useTranslation();
  const { propertyId } = route.params;

  return (
    <PropertyFrame propertyId={propertyId}>
      {({ role }) => (
        <Tabs.Navigator
          backBehavior="none"
          screenOptions={{ headerShown: false }}
          screenLayout={withScreenBoundary}
          tabBar={(props) => <TabBar {...props} looks={tabs} />}
        >
          {Object.entries(tabs)
            .filter(([name]) => role === 'owner' || name !== 'PropertyAccess')
            .map(([name, { title, component: Tab }]) => (
              <Tabs.Screen key={name} name={name} options={{ title: t(title) }}>
                {(props) => <Tab key={propertyId} {...props} propertyId={propertyId} />}
              </Tabs.Screen>
            ))}
        </Tabs.Navigator>
      )}
    </PropertyFrame>
  );
}
