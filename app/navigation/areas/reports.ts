import { type Area, lazyScreen } from '../area';

export type ReportsParams = {
  Report: { cleaningId: string };
  Billing: undefined;
};

export const reports: Area<ReportsParams> = {
  tabs: {},
  screens: {
    Report: {
      path: 'reports/:cleaningId',
      title: 'shell.titles.report',
      component: lazyScreen(async () => (await import('../../organiser/report')).ReportScreen),
    },
    Billing: {
      path: 'settings/billing',
      title: 'shell.titles.billing',
      component: lazyScreen(async () => (await import('../../organiser/billing')).BillingScreen),
    },
  },
};
