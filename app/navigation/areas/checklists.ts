import { type Area, lazyScreen } from '../area';

export type ChecklistsParams = {
  TaskLibrary: { propertyId: string };
  LibraryTheme: { propertyId: string; theme: string };
};

export const checklists: Area<ChecklistsParams> = {
  tabs: {},
  screens: {
    TaskLibrary: {
      path: 'properties/:propertyId/library',
      title: 'shell.titles.taskLibrary',
      component: lazyScreen(async () => (await import('../../organiser/task-library')).TaskLibraryScreen),
    },
    LibraryTheme: {
      path: 'properties/:propertyId/library/:theme',
      title: 'shell.titles.taskLibrary',
      component: lazyScreen(async () => (await import('../../organiser/library-theme')).LibraryThemeScreen),
    },
  },
};
