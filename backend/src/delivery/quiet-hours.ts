import { quietUntil } from '@/contract/cleanings/answer-clock';
import { distinct } from '@/contract/lists';
import type { Subject } from '@/contract/notices/shapes';
import { after, HOUR, localDay } from '@/contract/time';

import { isAnyOf } from '../database/prepared';
import type { NoticeRow } from '../database/schema/notices';
import { properties } from '../database/schema/properties';
import type { Transaction } from '../platform/transaction';

/** Word of a job that starts this soon after quiet hours, which is before 09:00, cannot wait for them to end. */
const EARLY = 2 * HOUR;

function earliestFor(subject: Subject, timeZone: string | undefined, now: Date): Date {
  const morning = timeZone && quietUntil(now, timeZone);
  if (!timeZone || !morning) return now;
  const starts = [subject.start, subject.previousStart, subject.proposedStart];
  const isEarly = (start: Date): boolean =>
    start < after(morning, EARLY) &&
    (start >= now || localDay(start, timeZone) === localDay(morning, timeZone));
  return starts.some((start) => start && isEarly(new Date(start))) ? now : morning;
}

/** A notice about no property, such as a chat message, keeps the hours of one of its organisation's. */
async function findZones(tx: Transaction, rows: NoticeRow[]): Promise<Map<string | null, string>> {
  const ids = distinct(
    rows.map(({ organisationId, subjects }) => (subjects[0]?.timeZone ? null : organisationId)),
  );
  if (ids.length === 0) return new Map();
  const { organisationId, timeZone } = properties;
  const zones = await tx.db
    .selectDistinctOn([organisationId], { organisationId, timeZone })
    .from(properties)
    .where(isAnyOf(organisationId, ids));
  return new Map(zones.map((zone) => [zone.organisationId, zone.timeZone]));
}

/** Of notices that keep quiet hours, those that must wait now, and until when. */
export async function findWaits(tx: Transaction, rows: NoticeRow[]): Promise<{ id: string; until: Date }[]> {
  const zones = await findZones(tx, rows);
  return rows.flatMap(({ id, organisationId, subjects }) => {
    const until = subjects
      .map((subject) => earliestFor(subject, subject.timeZone ?? zones.get(organisationId), tx.now))
      .reduce((earliest, moment) => (moment < earliest ? moment : earliest));
    return until > tx.now ? { id, until } : [];
  });
}
