import type { TFunction } from 'i18next';

import { noticeKinds } from '@/contract/notices/kinds';
import type { Notice, Subject } from '@/contract/notices/shapes';

import { dotted, nameOf } from './common-words';
import type { Formatter } from './format';
import { supplyName } from './supply-words';

interface Wording {
  t: TFunction;
  format: Formatter;
  /** How many subjects are spelled out. */
  mostLines: number;
  /** Only the app knows its reader's zone, and so whether the property's differs. */
  namesZone?: boolean;
}

export interface NoticeWords {
  title: string;
  lines: string[];
  quote?: string;
}

function labelOf(t: TFunction, { supply, label = '' }: Subject = {}): string {
  return supply ? supplyName(t, supply) : label;
}

function timeOf(
  { start, previousStart, seriesId, timeZone }: Subject,
  { t, format }: Wording,
): string | undefined {
  if (!start) return undefined;
  const written = format.dayTime(start, timeZone);
  if (seriesId) return t('notices.recurringFrom', { start: written });
  if (!previousStart) return written;
  return t('notices.insteadOf', { start: written, before: format.dayTime(previousStart, timeZone) });
}

/** Subjects that are all at one property are listed under its name. */
function linesOf(subjects: Subject[], title: string, wording: Wording): string[] {
  const { t, format, namesZone } = wording;
  const [place, ...otherPlaces] = new Set(subjects.map(({ propertyName }) => propertyName));
  const heading = subjects.length > 1 && otherPlaces.length === 0 ? (place ?? '') : '';
  const lines = subjects.map((subject) => {
    const { propertyName, start, timeZone } = subject;
    const label = labelOf(t, subject);
    const zone = namesZone && start && timeZone && format.foreignZone(timeZone, start);
    return dotted(!title.includes(label) && label, !heading && propertyName, timeOf(subject, wording), zone);
  });
  return [heading, ...lines].filter(Boolean);
}

/** A proposal that still waits leads with its own time. Every other notice gives the time that stands. */
function asProposed(subject: Subject): Subject {
  return { ...subject, start: subject.proposedStart, previousStart: subject.start };
}

/** A notice in its reader's language: for the inbox, the banner, an SMS and an e-mail alike. */
export function wordNotice(notice: Notice, wording: Wording): NoticeWords {
  const { t, mostLines } = wording;
  const { kind, count, subjects } = notice;
  const title = t(`notices.kinds.${kind}`, {
    count,
    person: nameOf(t, { name: notice.personName }),
    organisation: notice.organisationName,
    label: labelOf(t, subjects[0]),
  });
  const shown = subjects.slice(0, mostLines);
  const lines = linesOf(
    noticeKinds[kind].premise === 'proposed' ? shown.map(asProposed) : shown,
    title,
    wording,
  );
  const more = count - shown.length;
  if (lines.length > 0 && more > 0) lines.push(t('notices.andMore', { more }));
  const note = subjects[0]?.note;
  return { title, lines, quote: note && t('notices.quote', { note }) };
}
