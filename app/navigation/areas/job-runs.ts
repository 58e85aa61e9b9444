import { JobUpkeep } from '@/components/job-runs/job-upkeep';

import { type Area, lazyScreen } from '../area';

export type JobRunsParams = {
  JobRun: { cleaningId: string };
};

export const jobRuns: Area<JobRunsParams> = {
  tabs: {},
  screens: {
    JobRun: {
      path: 'jobs/:cleaningId',
      title: 'shell.titles.jobRun',
      component: lazyScreen(async () => (await import('../../cleaner/job-run')).JobRunScreen),
    },
  },
  WhileSignedIn: JobUpkeep,
};
