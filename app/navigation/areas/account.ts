import { type Area, lazyScreen } from '../area';

export type AccountParams = {
  NotFound: undefined;
};

export const account: Area<AccountParams, 'Settings'> = {
  tabs: {
    Settings: {
      path: 'settings',
      title: 'shell.tabs.settings',
      icon: 'settings',
      component: lazyScreen(async () => (await import('../../account/settings')).SettingsScreen),
    },
  },
  screens: {
    NotFound: {
      path: '*',
      title: 'shell.notFound.title',
      component: lazyScreen(async () => (await import('../../account/not-found')).NotFoundScreen),
    },
  },
};
