import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Entry } from './entries';

// Each entry has a key of its own, so a tick writes a few bytes, and two browser tabs cannot overwrite each other.
const keyOf = (userId: string, entryId = ''): string => `job-queue.${userId}.${entryId}`;

export async function readEntries(userId: string): Promise<Entry[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyOf(userId)));
  const saved = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  return saved.flatMap((text): Entry[] => (text ? [JSON.parse(text)] : [])).sort((a, b) => a.order - b.order);
}

export async function writeChanges(
  userId: string,
  before: readonly Entry[],
  after: readonly Entry[],
  { rewriteAll = false } = {},
): Promise<void> {
  const unchanged = new Set(rewriteAll ? [] : before);
  const keptIds = new Set(after.map(({ id }) => id));
  await Promise.all([
    ...after
      .filter((entry) => !unchanged.has(entry))
      .map((entry) => AsyncStorage.setItem(keyOf(userId, entry.id), JSON.stringify(entry))),
    ...before
      .filter(({ id }) => !keptIds.has(id))
      .map(({ id }) => AsyncStorage.removeItem(keyOf(userId, id))),
  ]);
}
