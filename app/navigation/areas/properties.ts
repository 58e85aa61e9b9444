import type { NavigatorScreenParams } from '@react-navigation/native';

import { type Area, lazyScreen } from '../area';
import type { PropertyTabParams } from '../property-tabs';

export type PropertiesParams = {
  AddProperty: undefined;
  Property: { propertyId: string } & Partial<NavigatorScreenParams<PropertyTabParams>>;
  Invite: { propertyId?: string } | undefined;
};

export const properties: Area<PropertiesParams, 'Properties' | 'Team'> = {
  tabs: {
    Properties: {
      path: 'properties',
      title: 'shell.tabs.properties',
      icon: 'home',
      component: lazyScreen(async () => (await import('../../organiser/properties')).PropertiesScreen),
    },
    Team: {
      path: 'team',
      title: 'shell.tabs.team',
      icon: 'people',
      component: lazyScreen(async () => (await import('../../organiser/team')).TeamScreen),
    },
  },
  screens: {
    AddProperty: {
      path: 'add-property',
      title: 'shell.titles.addProperty',
      component: lazyScreen(async () => (await import('../../organiser/add-property')).AddPropertyScreen),
    },
    Property: {
      path: 'properties/:propertyId',
      title: 'shell.titles.property',
      tabPaths: {
        PropertyChecklist: 'checklist',
        PropertyCalendars: 'calendars',
        PropertySupplies: 'supplies',
        PropertyTeam: 'team',
        PropertyAccess: 'access',
        PropertyReports: 'reports',
      },
      component: lazyScreen(async () => (await import('../property-tabs')).PropertyTabs),
    },
    Invite: {
      path: 'invite',
      title: 'shell.titles.invite',
      component: lazyScreen(async () => (await import('../../organiser/invite')).InviteScreen),
    },
  },
};
