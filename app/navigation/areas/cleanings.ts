import { type Area, lazyScreen } from '../area';

export type CleaningsParams = {
  Cleaning: { cleaningId: string };
  JobOffer: { cleaningId: string };
};

export const cleanings: Area<CleaningsParams> = {
  tabs: {},
  screens: {
    Cleaning: {
      path: 'cleanings/:cleaningId',
      title: 'shell.titles.cleaning',
      component: lazyScreen(
        async () => (await import('../../organiser/cleaning-detail')).CleaningDetailScreen,
      ),
    },
    JobOffer: {
      path: 'offers/:cleaningId',
      title: 'shell.titles.jobOffer',
      component: lazyScreen(async () => (await import('../../cleaner/job-offer')).JobOfferScreen),
    },
  },
};
