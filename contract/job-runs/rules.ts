import type { CheckInPlace } from '../cleanings/state';
import { metresBetween } from '../places/distance';
import type { Position } from '../shapes';
import { type Restock, type Restockable, suggestedRestock } from '../supplies/shapes';
import { localDay } from '../time';
import type { Job, JobTask } from './shapes';

export const ON_SITE_METRES = 300;

/** Where a check-in was made. Nobody is called off-site against a position that is only a town's. */
export function placeOfCheckIn(
  position: Position | null,
  property: Position & { positionExact: boolean },
): { place: CheckInPlace; distanceM: number | null } {
  if (!position) return { place: 'no_location', distanceM: null };
  const distanceM = Math.round(metresBetween(position, property));
  if (!property.positionExact) return { place: 'unconfirmed', distanceM };
  return { place: distanceM > ON_SITE_METRES ? 'off_site' : 'on_site', distanceM };
}

export interface JobRoom {
  id: string;
  name: JobTask['room'];
  tasks: JobTask[];
}

export function roomsOf(tasks: readonly JobTask[]): JobRoom[] {
  const names = new Map(tasks.map(({ roomId, room }) => [roomId, room]));
  return [...names].map(([id, name]) => ({ id, name, tasks: tasks.filter(({ roomId }) => roomId === id) }));
}

/** The tasks that keep a job from being finished, ticked or not. */
export function tasksLackingPhoto(
  tasks: readonly JobTask[],
  media: readonly { taskId: string | null }[],
): JobTask[] {
  const covered = new Set(media.map(({ taskId }) => taskId));
  return tasks.filter(({ id, photoRequired }) => photoRequired && !covered.has(id));
}

type Recorded = Record<'doneTaskIds' | 'restocks' | 'issues' | 'media', readonly unknown[]> & {
  score: number | null;
};

/** A check-in can be undone only until something has been recorded. */
export function nothingRecorded({ doneTaskIds, restocks, issues, media, score }: Recorded): boolean {
  return score === null && [doneTaskIds, restocks, issues, media].every(({ length }) => length === 0);
}

export function givesEntryCode(job: Job, now: Date): boolean {
  return (
    job.entryCodeSetAt !== null &&
    job.status !== 'cancelled' &&
    job.day === localDay(now, job.property.timeZone)
  );
}

/** A counter for each supply: at what has been recorded, or else at what the guests need. */
export function restockCounters({
  supplies,
  restocks,
  guests,
}: Job): (Restockable & Restock & { recorded: boolean })[] {
  return supplies.map((supply) => {
    const quantity = restocks.find(({ supplyId }) => supplyId === supply.id)?.quantity;
    return {
      ...supply,
      supplyId: supply.id,
      quantity: quantity ?? suggestedRestock(supply, guests),
      recorded: quantity !== undefined,
    };
  });
}
