// What a report says on the screen and in its PDF alike.

import type { TFunction } from 'i18next';

import type { JobProgress } from '@/contract/job-runs/shapes';
import type { Media } from '@/contract/media/shapes';
import type { Report } from '@/contract/reports/shapes';
import { MINUTE } from '@/contract/time';

import { roomName, taskTitle } from './checklist-words';
import { dotted } from './common-words';
import type { Formatter } from './format';

/** What a photo or a video shows, where that is known. */
export function mediaSubject(
  t: TFunction,
  { tasks, issues }: Pick<JobProgress, 'tasks' | 'issues'>,
  { id, step, taskId }: Media,
): string | undefined {
  if (step === 'asFound') return t('jobRuns.asFound.step');
  const issue = issues.find(({ mediaId }) => mediaId === id);
  if (issue) return t(`jobRuns.issues.kind.${issue.kind}`);
  const task = tasks.find((listed) => listed.id === taskId);
  return task && dotted(roomName(t, task.room), taskTitle(t, task.title));
}

/** "On site · 22 m from the property". */
export function checkInWhere(
  t: TFunction,
  format: Formatter,
  { place, distanceM }: Report['checkIn'],
): string {
  const verdict = t(`reports.place.${place}`);
  if (distanceM === null) return verdict;
  const distance = format.distance(distanceM);
  return dotted(
    verdict,
    t(place === 'unconfirmed' ? 'reports.fromTown' : 'reports.fromProperty', { distance }),
  );
}

export function timeTaken(
  format: Formatter,
  { checkIn, finishedAt }: Pick<Report, 'checkIn' | 'finishedAt'>,
): string {
  return format.duration((Date.parse(finishedAt) - Date.parse(checkIn.at)) / MINUTE);
}

/** The stay before the cleaning, if there was one. Some calendars give only its last day. */
export function stayFact(
  t: TFunction,
  format: Formatter,
  { stayStartDay, checkoutDay }: Report,
): { caption: string; value: string } | undefined {
  if (!checkoutDay) return undefined;
  const end = format.shortDate(checkoutDay);
  if (!stayStartDay) return { caption: t('reports.checkout'), value: end };
  return { caption: t('cleanings.detail.stay'), value: `${format.shortDate(stayStartDay)} – ${end}` };
}
