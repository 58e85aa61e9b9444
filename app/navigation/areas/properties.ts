import type { NavigatorScreenParams } from '@react-navigation/native';

import { type Area, lazyScreen } from '../area';
import type { PropertyTabParams } from '../property-tabs';

export type PropertiesParams = {
  AddProperty: { ownClient?: boolean } | undefined;
  Property: { propertyId: string } & Partial<NavigatorScreenParams<PropertyTabParams>>;
  EditProperty: { propertyId: string };
  PropertyAddress: { propertyId: string };
  ArchivedProperties: { organisationId: string };
  Clients: undefined;
  Invite: { propertyId?: string } | undefined;
  Member: { membershipId: string };
  Organisations: undefined;
  DeleteAccount: undefined;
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
      parse: { ownClient: (value) => value === 'true' },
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
    EditProperty: {
      path: 'properties/:propertyId/edit',
      title: 'properties.edit.title',
      component: lazyScreen(async () => (await import('../../organiser/edit-property')).EditPropertyScreen),
    },
    PropertyAddress: {
      path: 'properties/:propertyId/address',
      title: 'properties.address.title',
      component: lazyScreen(
        async () => (await import('../../organiser/property-address')).PropertyAddressScreen,
      ),
    },
    ArchivedProperties: {
      path: 'organisations/:organisationId/archive',
      title: 'properties.archive.title',
      component: lazyScreen(
        async () => (await import('../../organiser/archived-properties')).ArchivedPropertiesScreen,
      ),
    },
    Clients: {
      path: 'clients',
      title: 'properties.clients.title',
      component: lazyScreen(async () => (await import('../../cleaner/clients')).ClientsScreen),
    },
    Member: {
      path: 'team/:membershipId',
      title: 'teams.member.title',
      component: lazyScreen(async () => (await import('../../organiser/member')).MemberScreen),
    },
    Organisations: {
      path: 'settings/organisations',
      title: 'teams.organisations.title',
      component: lazyScreen(async () => (await import('../../account/organisations')).OrganisationsScreen),
    },
    DeleteAccount: {
      path: 'settings/delete-account',
      title: 'shell.titles.deleteAccount',
      component: lazyScreen(async () => (await import('../../account/delete-account')).DeleteAccountScreen),
    },
    Invite: {
      path: 'invite',
      title: 'shell.titles.invite',
      component: lazyScreen(async () => (await import('../../organiser/invite')).InviteScreen),
    },
  },
};
