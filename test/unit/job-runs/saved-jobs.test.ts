import { afterAll, expect, test, vi } from 'vitest';

import { saveOnly } from '@/api/job-runs';
import { openOfflineCache, wipeCache } from '@/api/offline-cache';

const disk = vi.hoisted(() => new Map<string, string>());
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: disk.get.bind(disk), setItem: disk.set.bind(disk), removeItem: disk.delete.bind(disk) },
}));
vi.mock('expo-crypto', () => import('node:crypto'));
afterAll(wipeCache);

test('when a week’s jobs do not all fit on the disk, the soonest are kept', async () => {
  await openOfflineCache('ines');
  let now = Date.now();
  const slowPhone = vi.spyOn(Date, 'now').mockImplementation(() => ++now);
  saveOnly(['today', 'tomorrow', 'friday'].map((id) => ({ id, note: 'x'.repeat(400_000) })));
  slowPhone.mockRestore();

  const saved = () =>
    JSON.parse(disk.get('offline-cache')).clientState.queries.map(({ state }) => state.data.id);
  await expect.poll(saved, { timeout: 10_000 }).toEqual(['today', 'tomorrow']);
});
