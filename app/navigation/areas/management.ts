import { type Vendor, VENDORS } from '@/contract/management/shapes';

import { type Area, lazyScreen } from '../area';

/** `propertyId` is a property that the owner wants a listing for. */
export type ManagementParams = {
  Connections: { propertyId?: string } | undefined;
  AddConnection: { organisationId: string; vendor: Vendor; propertyId?: string };
  Connection: { connectionId: string; propertyId?: string };
};

export const management: Area<ManagementParams> = {
  tabs: {},
  screens: {
    Connections: {
      path: 'connections',
      title: 'shell.titles.connections',
      component: lazyScreen(async () => (await import('../../organiser/connections')).ConnectionsScreen),
    },
    AddConnection: {
      path: 'organisations/:organisationId/connect/:vendor',
      title: 'shell.titles.connections',
      parse: { vendor: (given) => VENDORS.find((vendor) => vendor === given) ?? VENDORS[0] },
      component: lazyScreen(async () => (await import('../../organiser/add-connection')).AddConnectionScreen),
    },
    Connection: {
      path: 'connections/:connectionId',
      title: 'shell.titles.connections',
      component: lazyScreen(async () => (await import('../../organiser/connection')).ConnectionScreen),
    },
  },
};
