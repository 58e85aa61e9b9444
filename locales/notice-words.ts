import type { TFunction } from 'i18next';

import type { Notice, Subject } from '@/contract/notices/shapes';

import type { Formatter } from './format';
import { supplyName } from './supply-wording';

export interface Wording {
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

function timeOf(
  { start, previousStart, proposedStart, seriesId, timeZone }: Subject,
  { t, format }: Wording,
): string | undefined {
  if (!start) return undefined;
  const [current, before] = proposedStart ? [proposedStart, start] : [start, previousStart];
  const written = format.dayTime(current, timeZone);
  if (seriesId) return t('notices.recurringFrom', { start: written });
  if (!before || before === current) return written;
  return t('notices.insteadOf', { start: written, before: format.dayTime(before, timeZone) });
}

function labelOf(t: TFunction, { supply, label = '' }: Subject = {}): string {
  return supply ? supplyName(t, supply) : label;
}

function lineOf(subject: Subject, title: string, wording: Wording): string {
  const { propertyName, start, timeZone } = subject;
  const label = labelOf(wording.t, subject);
  const zone = wording.namesZone && start && timeZone && wording.format.foreignZone(timeZone, start);
  return [!title.includes(label) && label, propertyName, timeOf(subject, wording), zone]
    .filter(Boolean)
    .join(' · ');
}

/** A notice in its reader's language: for the inbox, the banner, an SMS and an e-mail alike. */
export function wordNotice(notice: Notice, wording: Wording): NoticeWords {
  const { t, mostLines } = wording;
  const { kind, count, subjects } = notice;
  const title = t(`notices.kinds.${kind}`, {
    count,
    person: notice.personName ?? t('common.formerMember'),
    organisation: notice.organisationName,
    label: labelOf(t, subjects[0]),
  });
  const shown = subjects.slice(0, mostLines);
  const lines = shown.map((subject) => lineOf(subject, title, wording)).filter(Boolean);
  if (lines.length > 0 && count > shown.length)
    lines.push(t('notices.andMore', { more: count - shown.length }));
  const note = subjects[0]?.note;
  return { title, lines, quote: note && t('notices.quote', { note }) };
}
