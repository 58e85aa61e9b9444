import { type Area, lazyScreen } from '../area';

export type SchedulesParams = {
  NewCleaning: { propertyId?: string; recurring?: boolean } | undefined;
};

export const schedules: Area<SchedulesParams, 'Schedule' | 'Today' | 'MySchedule'> = {
  tabs: {
    Schedule: {
      path: 'schedule',
      title: 'shell.tabs.schedule',
      icon: 'calendar',
      component: lazyScreen(async () => (await import('../../organiser/schedule')).ScheduleScreen),
    },
    Today: {
      path: 'today',
      title: 'shell.tabs.today',
      icon: 'today',
      component: lazyScreen(async () => (await import('../../cleaner/today')).TodayScreen),
    },
    MySchedule: {
      path: 'my-schedule',
      title: 'shell.tabs.schedule',
      icon: 'calendar',
      component: lazyScreen(async () => (await import('../../cleaner/schedule')).MyScheduleScreen),
    },
  },
  screens: {
    NewCleaning: {
      path: 'new-cleaning',
      title: 'shell.titles.newCleaning',
      parse: { recurring: (value) => value === 'true' },
      component: lazyScreen(async () => (await import('../../organiser/new-cleaning')).NewCleaningScreen),
    },
  },
};
