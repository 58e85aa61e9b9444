import { type Area, lazyScreen } from '../area';

export type ChecklistsParams = {
  TaskLibrary: { propertyId: string };
};

export const checklists: Area<ChecklistsParams> = {
  tabs: {},
  screens: {
    TaskLibrary: {
      path: 'properties/:propertyId/library',
      title: 'shell.titles.taskLibrary',
      component: lazyScreen(async () => (await import('../../organiser/task-library')).TaskLibraryScreen),
    },
  },
};
