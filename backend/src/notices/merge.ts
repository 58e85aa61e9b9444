import type { Subject } from '@/contract/notices/shapes';

import type { StoredNotice } from './present';

type Mergeable = Pick<StoredNotice, 'userId' | 'kind' | 'organisationId' | 'personId' | 'subjects'>;

function byStart({ start: one = '' }: Subject, { start: other = '' }: Subject): number {
  return Number(one > other) - Number(one < other);
}

/** Notices that differ only in their subjects become the last of them, with all the subjects: "12 new jobs". */
export function mergeNotices<Row extends Mergeable>(rows: Row[]): Row[] {
  const merged = new Map<string, Row>();
  for (const row of rows) {
    const key = [row.userId, row.kind, row.organisationId, row.personId].join();
    const subjects = merged.get(key)?.subjects ?? [];
    for (const subject of row.subjects) subjects.push(subject);
    merged.set(key, { ...row, subjects });
  }
  for (const { subjects } of merged.values()) subjects.sort(byStart);
  return [...merged.values()];
}
