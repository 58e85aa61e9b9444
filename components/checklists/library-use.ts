import type { TFunction } from 'i18next';

import { LIBRARY, type LibraryKey, libraryKey, type LibraryTheme } from '@/contract/checklists/library';
import type { Checklist } from '@/contract/checklists/shapes';

export function tasksOfTheme(theme: LibraryTheme): LibraryKey[] {
  return libraryKey.options.filter((key) => LIBRARY[key].theme === theme);
}

export function isInUse({ rooms }: Checklist, key: LibraryKey): boolean {
  return rooms.some(({ tasks }) => tasks.some((task) => task.libraryKey === key));
}

/** "4 of 7 on the checklist" */
export function themeUse(t: TFunction, checklist: Checklist, theme: LibraryTheme): string {
  const keys = tasksOfTheme(theme);
  return t('checklists.library.inUse', {
    used: keys.filter((key) => isInUse(checklist, key)).length,
    total: keys.length,
  });
}
