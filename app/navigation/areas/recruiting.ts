import { useUnreadMessages } from '@/api/chat';

import { type Area, lazyScreen } from '../area';

export type RecruitingParams = {
  Recruit: { propertyId: string };
  Thread: { threadId: string };
  CleanerProfile: undefined;
};

export const recruiting: Area<RecruitingParams, 'FindJobs' | 'Chat'> = {
  tabs: {
    FindJobs: {
      path: 'find-jobs',
      title: 'shell.tabs.findJobs',
      icon: 'search',
      component: lazyScreen(async () => (await import('../../cleaner/find-jobs')).FindJobsScreen),
    },
    Chat: {
      path: 'chat',
      title: 'shell.tabs.chat',
      icon: 'chatbubble',
      useBadge: () => useUnreadMessages().data?.count,
      component: lazyScreen(async () => (await import('../../account/chat')).ChatScreen),
    },
  },
  screens: {
    Recruit: {
      path: 'properties/:propertyId/recruit',
      title: 'shell.titles.recruit',
      component: lazyScreen(async () => (await import('../../organiser/recruit')).RecruitScreen),
    },
    Thread: {
      path: 'chat/:threadId',
      title: 'shell.titles.thread',
      component: lazyScreen(async () => (await import('../../account/thread')).ThreadScreen),
    },
    CleanerProfile: {
      path: 'profile',
      title: 'shell.titles.cleanerProfile',
      component: lazyScreen(async () => (await import('../../cleaner/profile')).CleanerProfileScreen),
    },
  },
};
