import { type Area, lazyScreen } from '../area';

export type CalendarsParams = {
  AddCalendar: { propertyId: string };
};

export const calendars: Area<CalendarsParams> = {
  tabs: {},
  screens: {
    AddCalendar: {
      path: 'properties/:propertyId/add-calendar',
      title: 'shell.titles.addCalendar',
      component: lazyScreen(async () => (await import('../../organiser/add-calendar')).AddCalendarScreen),
    },
  },
};
