import type { TFunction } from 'i18next';

import type { RoomName, TaskTitle } from '@/contract/checklists/shapes';

/** A task as its reader sees it: typed words as they are, and a library task in the reader's language. */
export function taskTitle(t: TFunction, title: TaskTitle): string {
  if (typeof title === 'string') return title;
  return t(`library.tasks.${title.key}`, { defaultValue: t('library.newerTask') });
}

export function roomName(t: TFunction, name: RoomName): string {
  if (typeof name === 'string') return name;
  const room = t(`library.rooms.${name.key}`);
  return name.number === null ? room : t('library.numberedRoom', { room, number: name.number });
}
