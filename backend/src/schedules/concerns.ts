// What needs an organiser, kind by kind.

import { type SQL, sql } from 'drizzle-orm';

import type { ConcernKind } from '@/contract/schedules/attention';

import { LONG_FAILURE } from '../calendars/failures';
import { asInstant } from '../database/as-instant';
import { calendarQuestions, calendarSources } from '../database/schema/calendars';
import { cleanings } from '../database/schema/cleanings';
import { issues } from '../database/schema/job-runs';
import { supplies } from '../database/schema/supplies';
import { colleagueName } from '../teams/colleagues';

interface Source {
  table:
    typeof cleanings | typeof calendarSources | typeof calendarQuestions | typeof issues | typeof supplies;
  where: (now: SQL) => SQL;
  /** Most urgent first. */
  order: SQL;
  /** Names and values for `json_build_object`, from the row `item` and its property `place`. */
  fields: SQL;
}

const inUse = sql`(select archived_at from properties where properties.id = property_id) is null`;

/** A cleaning that nobody has done matters until a day after its window, and for two weeks at most. */
function stillMatters(now: SQL): SQL {
  return sql`scheduled_start > ${now} - interval '14 days' and window_end > ${now} - interval '1 day'`;
}

function cleaningsWhere(where: Source['where']): Source {
  return {
    table: cleanings,
    where,
    order: sql`scheduled_start`,
    fields: sql`
      'start', ${sql.raw(asInstant('scheduled_start'))}, 'proposedStart', ${sql.raw(asInstant('proposed_start'))},
      'timeZone', place.time_zone, 'cleanerName', ${colleagueName(sql`item.cleaner_id`)}`,
  };
}

function openIssues(kind: 'broken' | 'low'): Source {
  return {
    table: issues,
    where: () => sql`resolved_at is null and kind = ${kind} and ${inUse}`,
    order: sql`reported_at desc`,
    fields: sql`'cleaningId', cleaning_id, 'note', note`,
  };
}

// `answer_by is null` leaves no row out. It lets the index of unfinished cleanings be searched by their start.
export const CONCERNS: Record<ConcernKind, Source> = {
  late: cleaningsWhere(
    (now) => sql`status = 'accepted' and answer_by is null
      and scheduled_start < ${now} - interval '15 minutes' and ${stillMatters(now)}`,
  ),
  unfinished: cleaningsWhere(
    (now) => sql`status = 'in_progress'
      and ${now} > least(next_arrival, check_in_at + duration_min * interval '1 minute' + interval '3 hours')`,
  ),
  proposal: cleaningsWhere(() => sql`status = 'proposed'`),
  unassigned: cleaningsWhere(
    (now) => sql`status = 'pending' and answer_by is null and cleaner_id is null
      and scheduled_start < ${now} + interval '30 days' and ${stillMatters(now)}`,
  ),
  unanswered: cleaningsWhere(
    (now) => sql`status = 'pending' and answer_by < ${now} and ${stillMatters(now)}`,
  ),
  calendarError: {
    table: calendarSources,
    where: (now) => sql`failing_since <= ${now} - ${LONG_FAILURE} * interval '1 millisecond' and ${inUse}`,
    order: sql`failing_since`,
    fields: sql`'calendarName', item.name`,
  },
  calendarQuestion: {
    table: calendarQuestions,
    where: () => inUse,
    order: sql`day`,
    fields: sql`'calendarName', (select name from calendar_sources where id = item.source_id)`,
  },
  broken: openIssues('broken'),
  low: openIssues('low'),
  supply: {
    table: supplies,
    where: () => sql`alerted_at is not null and ${inUse}`,
    order: sql`runs_out_in`,
    fields: sql`'usual', usual, 'name', item.name, 'runsOutIn', runs_out_in`,
  },
};
