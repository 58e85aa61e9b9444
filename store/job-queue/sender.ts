import { onlineManager } from '@tanstack/react-query';

import { deliver } from './deliver';
import { nextParcels, type Parcel } from './entries';
import { useJobQueue } from './queue';

const FIRST_PAUSE = 500;
const LONGEST_PAUSE = 60_000;

/** Sends what is in the queue whenever there is signal, until `signal` aborts. */
export function keepSending(signal: AbortSignal): void {
  const busyLanes = new Set<string>();
  const pausedLanes = new Map<string, ReturnType<typeof setTimeout>>();
  /** Failures in a row, by upload or by job. */
  const failures = new Map<string, number>();

  function resume(lanes: string[]): void {
    for (const lane of lanes) {
      clearTimeout(pausedLanes.get(lane));
      pausedLanes.delete(lane);
    }
    sendWhatIsReady();
  }

  async function send(parcel: Parcel): Promise<void> {
    const { lane } = parcel;
    const subject = 'upload' in parcel ? parcel.upload.id : parcel.cleaningId;
    busyLanes.add(lane);
    const settled = await deliver(parcel, signal);
    busyLanes.delete(lane);
    if (settled || signal.aborted) {
      failures.delete(subject);
      return sendWhatIsReady();
    }
    const failed = failures.get(subject) ?? 0;
    failures.set(subject, failed + 1);
    pausedLanes.set(
      lane,
      setTimeout(() => resume([lane]), Math.min(FIRST_PAUSE * 2 ** failed, LONGEST_PAUSE)),
    );
  }

  function sendWhatIsReady(): void {
    if (signal.aborted || !onlineManager.isOnline()) return;
    for (const parcel of nextParcels(useJobQueue.getState().entries, failures)) {
      if (!busyLanes.has(parcel.lane) && !pausedLanes.has(parcel.lane)) void send(parcel);
    }
  }

  const resumeAll = (): void => resume([...pausedLanes.keys()]);
  // In a later turn, so that a tick is drawn before it is sent.
  const stopWatchingQueue = useJobQueue.subscribe(() => setTimeout(sendWhatIsReady));
  const stopWatchingSignal = onlineManager.subscribe(resumeAll);
  signal.addEventListener('abort', () => {
    stopWatchingQueue();
    stopWatchingSignal();
    resumeAll();
  });
}
