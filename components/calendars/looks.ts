import type { TFunction } from 'i18next';

import type { Calendar, CalendarEntry, CalendarFindings } from '@/contract/calendars/shapes';

import type { Tone } from '../theme';
import { showsAsStay } from './month-layout';

/** Amber is left to the cleanings, and red to errors. */
const CALENDAR_TONES: Tone[] = ['primary', 'cyan', 'violet', 'green'];

export function calendarTone(calendars: Calendar[], calendarId: string): Tone {
  return (
    CALENDAR_TONES[calendars.findIndex(({ id }) => id === calendarId) % CALENDAR_TONES.length] ?? 'primary'
  );
}

export function entryTone(calendars: Calendar[], entry: CalendarEntry): Tone {
  return showsAsStay(entry) ? calendarTone(calendars, entry.calendarId) : 'neutral';
}

export function entryTitle(t: TFunction, calendars: Calendar[], { kind, calendarId }: CalendarEntry): string {
  return t(`calendars.entry.kinds.${kind}`, { name: calendars.find(({ id }) => id === calendarId)?.name });
}

/** "3 stays, 1 block". Blocks are mentioned only where there are some. */
export function contentsOf(t: TFunction, { stays, blocks }: Calendar): string {
  const counts = [t('calendars.counts.stays', { count: stays })];
  if (blocks > 0) counts.push(t('calendars.counts.blocks', { count: blocks }));
  return counts.join(', ');
}

/** "8 stays, 2 blocks, 8 cleanings created". */
export function findingsOf(t: TFunction, { calendar, created, cancelled }: CalendarFindings): string {
  const counts = [contentsOf(t, calendar), t('calendars.counts.created', { count: created })];
  if (cancelled > 0) counts.push(t('calendars.counts.cancelled', { count: cancelled }));
  return counts.join(', ');
}
