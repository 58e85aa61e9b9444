import type { TFunction } from 'i18next';

import { libraryKey } from '@/contract/checklists/library';
import { roomKind, type RoomName, type TaskTitle } from '@/contract/checklists/shapes';
import { fold } from '@/contract/fold';
import { language } from '@/contract/shapes';
import { roomName, taskTitle } from '@/locales/checklist-words';
import { translatorFor } from '@/locales/translator';

function plain(text: string): string {
  return fold(text).replace(/\s+/g, ' ').replace(/\.$/, '');
}

function inEveryLanguage(write: (t: TFunction) => string): string[] {
  return language.options.map((code) => write(translatorFor(code)));
}

function keysByWords<Key>(keys: readonly Key[], write: (t: TFunction, key: Key) => string): Map<string, Key> {
  return new Map(
    keys.flatMap((key) => inEveryLanguage((t) => write(t, key)).map((words) => [plain(words), key])),
  );
}

const LIBRARY_KEYS = keysByWords(libraryKey.options, (t, key) => taskTitle(t, { key }));
const ROOM_KINDS = keysByWords(roomKind.options, (t, key) => roomName(t, { key, number: null }));

/** Equal for titles that read the same: case, accents, spacing and a library task's language aside. */
export function titleIdentity(title: TaskTitle): string {
  if (typeof title !== 'string') return `library:${title.key}`;
  const key = LIBRARY_KEYS.get(plain(title));
  return key ? titleIdentity({ key }) : plain(title);
}

/** Likewise for rooms. A flat's only "Bathroom" is a larger one's "Bathroom 1". */
export function roomIdentity(name: RoomName): string {
  if (typeof name !== 'string') return `${name.key}:${name.number ?? 1}`;
  const [, words = '', number] = /^(.*?)(?: (\d+))?$/.exec(plain(name)) ?? [];
  const key = ROOM_KINDS.get(words);
  return key ? roomIdentity({ key, number: number ? Number(number) : null }) : plain(name);
}

/** A form sends back the title that it showed. Unless that was reworded, the task stays translated. */
export function titleFrom(typed: string, key: string | null): TaskTitle {
  return key !== null && inEveryLanguage((t) => taskTitle(t, { key })).includes(typed) ? { key } : typed;
}
