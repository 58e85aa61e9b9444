import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';

import { secureStorage } from '@/device/secure-storage';
import { capture } from '@/store/job-queue/capture';
import { readEntries } from '@/store/job-queue/disk';
import { openQueue, queueWork, useJobQueue } from '@/store/job-queue/queue';

test('work that a full disk refused is saved with the next tap', async () => {
  await openQueue('ines', new AbortController().signal);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  queueWork('loft', { type: 'score', score: 4 });
  await waitFor(() => expect(useJobQueue.getState().unsaved).toBe(true));

  queueWork('loft', { type: 'tick', taskId: 'bed', done: true });
  await waitFor(() => expect(useJobQueue.getState().unsaved).toBe(false));
  expect(await readEntries('ines')).toMatchObject([{ work: { type: 'score' } }, { work: { type: 'tick' } }]);
});

test('a double tap opens one camera, whose subject stays on the disk while it is open', async () => {
  const subject = {
    cleaningId: 'loft',
    kind: 'photo',
    step: 'issue',
    taskId: null,
    required: false,
  } as const;
  jest.mocked(launchCameraAsync).mockReturnValueOnce(new Promise(() => undefined));
  void capture('ines', { ...subject, id: 'first' });
  await capture('ines', { ...subject, id: 'second' });

  expect(launchCameraAsync).toHaveBeenCalledTimes(1);
  expect(await AsyncStorage.getItem('camera-subject.ines')).toContain('first');
});

test('what the keychain kept of a deleted app is not read by a new install', async () => {
  await secureStorage.setItem('session', 'of the last owner');
  expect(await secureStorage.getItem('session')).toBe('of the last owner');

  await AsyncStorage.clear();
  expect(await secureStorage.getItem('session')).toBeNull();
});
