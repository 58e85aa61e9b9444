import type { Notice, Subject } from '@/contract/notices/shapes';

import type { NoticeRow } from '../database/schema/notices';
import type { Context } from '../platform/context';
import { findPeople } from './people';

const SUBJECTS_SHOWN = 5;

export type StoredNotice = Omit<NoticeRow, 'serial' | 'dueAt' | 'gatheringId'>;

/** The first date of a series stands for the rest. A lone date is an ordinary job. */
function oneForEachSeries(subjects: Subject[]): Subject[] {
  const shown = new Map<string | Subject, Subject>();
  for (const subject of subjects) {
    const { seriesId, ...lone } = subject;
    const first = seriesId && shown.get(seriesId);
    shown.set(seriesId ?? subject, first ? { ...first, seriesId } : lone);
  }
  return [...shown.values()];
}

export function presentNotice(row: StoredNotice, personName: string | null): Notice {
  const { id, kind, read, organisationId, organisationName, personId } = row;
  const subjects = oneForEachSeries(row.subjects);
  return {
    id,
    kind,
    read,
    organisationId,
    organisationName,
    personId,
    personName,
    createdAt: row.createdAt.toISOString(),
    count: subjects.length,
    subjects: subjects.slice(0, SUBJECTS_SHOWN),
  };
}

export async function presentNotices(ctx: Context, rows: StoredNotice[]): Promise<Notice[]> {
  const people = await findPeople(
    ctx,
    rows.map(({ personId }) => personId),
  );
  return rows.map((row) => presentNotice(row, people.get(row.personId)?.name ?? null));
}
