import { type Area, lazyScreen } from '../area';

export type ManagementParams = {
  Connections: { propertyId?: string } | undefined;
};

export const management: Area<ManagementParams> = {
  tabs: {},
  screens: {
    Connections: {
      path: 'connections',
      title: 'shell.titles.connections',
      component: lazyScreen(async () => (await import('../../organiser/connections')).ConnectionsScreen),
    },
  },
};
