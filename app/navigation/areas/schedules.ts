import { useAgenda } from '@/api/schedules';
import type { ConcernKind } from '@/contract/schedules/attention';
import { askedDay } from '@/contract/schedules/shapes';

import { type Area, lazyScreen } from '../area';

export type SchedulesParams = {
  NewCleaning: { propertyId?: string; recurring?: boolean; day?: string; cleanerId?: string } | undefined;
  EditSeries: { cleaningId: string };
  Attention: { kind: ConcernKind };
  DaysOff: undefined;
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
      useBadge: () => useAgenda().data?.offers.length,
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
      parse: { recurring: (value) => value === 'true', day: (value) => askedDay.safeParse(value).data },
      component: lazyScreen(async () => (await import('../../organiser/new-cleaning')).NewCleaningScreen),
    },
    EditSeries: {
      path: 'cleanings/:cleaningId/series',
      title: 'series.title',
      component: lazyScreen(async () => (await import('../../organiser/edit-series')).EditSeriesScreen),
    },
    Attention: {
      path: 'attention/:kind',
      title: 'schedules.attention.title',
      component: lazyScreen(async () => (await import('../../organiser/attention')).AttentionScreen),
    },
    DaysOff: {
      path: 'days-off',
      title: 'schedules.daysOff.title',
      component: lazyScreen(async () => (await import('../../cleaner/days-off')).DaysOffScreen),
    },
  },
};
