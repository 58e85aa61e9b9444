import { NoticeBanner } from '@/components/notices/notice-banner';

import { type Area, lazyScreen } from '../area';

export type NoticesParams = {
  Inbox: undefined;
  NotificationSettings: undefined;
  OfferLink: { token: string };
};

export const notices: Area<NoticesParams> = {
  tabs: {},
  WhileSignedIn: NoticeBanner,
  screens: {
    Inbox: {
      path: 'inbox',
      title: 'shell.titles.inbox',
      component: lazyScreen(async () => (await import('../../account/inbox')).InboxScreen),
    },
    NotificationSettings: {
      path: 'settings/notifications',
      title: 'shell.titles.notificationSettings',
      component: lazyScreen(
        async () => (await import('../../account/notification-settings')).NotificationSettingsScreen,
      ),
    },
    OfferLink: {
      path: 'o/:token',
      title: 'shell.titles.offerLink',
      open: true,
      component: lazyScreen(async () => (await import('../../cleaner/offer-link')).OfferLinkScreen),
    },
  },
};
