import AsyncStorage from '@react-native-async-storage/async-storage';

import { interruptedShot, shoot } from '@/device/camera';
import { keepFile } from '@/device/kept-files';

import type { QueuedUpload } from './entries';
import { queueUpload } from './queue';

/** What the camera is opened for. A retake has the id of the upload that it replaces. */
export type Subject = Pick<QueuedUpload, 'id' | 'cleaningId' | 'kind' | 'step' | 'taskId' | 'required'>;

const subjectKey = (userId: string): string => `camera-subject.${userId}`;

/** How long a slow phone takes to show its camera. */
const OPENING_TIME = 3000;
let openedAt = -Infinity;

/** Opens the camera, and queues what it takes. */
export async function capture(userId: string, subject: Subject): Promise<'queued' | 'denied' | 'cancelled'> {
  // A second tap would cost the first its shot: iOS would drop it, and Android forget its subject.
  if (performance.now() - openedAt < OPENING_TIME) return 'cancelled';
  openedAt = performance.now();
  // Android may end the app while the camera is open. Not awaited: a browser opens it only straight from a tap.
  void Promise.allSettled([AsyncStorage.setItem(subjectKey(userId), JSON.stringify(subject))]);
  try {
    const shot = await shoot(subject.kind);
    if (typeof shot === 'string') return shot;
    await queueUpload(userId, { ...subject, file: await keepFile(shot) });
    return 'queued';
  } finally {
    openedAt = -Infinity;
    await Promise.allSettled([AsyncStorage.removeItem(subjectKey(userId))]);
  }
}

/** Queues the shot that the last launch did not live to receive, and says what it was of. */
export async function recoverCapture(userId: string): Promise<Subject | undefined> {
  const saved = await AsyncStorage.getItem(subjectKey(userId));
  if (!saved) return undefined;
  const subject: Subject = JSON.parse(saved);
  const shot = await interruptedShot();
  if (shot) await queueUpload(userId, { ...subject, file: await keepFile(shot) });
  await AsyncStorage.removeItem(subjectKey(userId));
  return shot && subject;
}
