import rrule from 'rrule';

import { DAY } from '@/contract/time';

import { type Component, lineOf } from './components';
import { later, type Place, readStamp, shownIn, type Span, type Stamp } from './dates';

const DAYS_AHEAD = 366;
/** An occurrence is still read for a few days after its checkout, as a platform would list it. */
const DAYS_BEHIND = 2;

// The library does not check its input, and loops for ever on some. Nothing that repeats within a day is a stay.
const RULE_PART =
  /^(FREQ=(DAILY|WEEKLY|MONTHLY|YEARLY)|(INTERVAL|COUNT)=[1-9]\d{0,3}|UNTIL=\w+|WKST=(MO|TU|WE|TH|FR|SA|SU)|BYDAY=(,?([+-]?[1-5])?(MO|TU|WE|TH|FR|SA|SU)){1,7}|BY(MONTH|MONTHDAY)=(,?-?[1-9]\d?\b){1,31}|BYSETPOS=-?[1-5])$/;

function stampsOf(event: Component, name: string, place: Place): Stamp[] {
  return event.lines
    .filter((line) => line.name === name)
    .flatMap((line) => line.value.split(',').flatMap((value) => readStamp({ ...line, value }, place) ?? []));
}

/** Where a stamp falls on the clock that a series goes by. */
function onClockOf({ start }: Span, stamp: Stamp, place: Place): number {
  return Date.parse(`${shownIn(start.zone ?? place.timeZone, stamp)}Z`);
}

function startsByRule(rule: string, first: Span, place: Place): number[] | undefined {
  const parts = rule.toUpperCase().split(';').filter(Boolean);
  if (!rule.toUpperCase().includes('FREQ=') || !parts.every((part) => RULE_PART.test(part))) return undefined;

  const today = Date.parse(place.today);
  const from = today - DAYS_BEHIND * DAY - (first.end.onClock - first.start.onClock);
  try {
    const { until, ...options } = rrule.RRule.parseString(parts.join(';'));
    const written = parts.find((part) => part.startsWith('UNTIL='))?.slice('UNTIL='.length) ?? '';
    const last = until && {
      onClock: until.getTime() + (written.includes('T') ? 0 : DAY - 1),
      zone: written.endsWith('Z') && first.start.zone ? 'UTC' : undefined,
    };
    const to = Math.min(today + DAYS_AHEAD * DAY, last ? onClockOf(first, last, place) : Infinity);
    return new rrule.RRule({ ...options, dtstart: new Date(first.start.onClock) }, true)
      .between(new Date(from), new Date(to), true)
      .map((date) => date.getTime());
  } catch {
    return undefined;
  }
}

export function repeats(event: Component): boolean {
  return event.lines.some(({ name }) => name === 'RRULE' || name === 'RDATE');
}

/**
 * A repeating event's spans for the year ahead, without those that it leaves out or that an event among
 * `exceptions` stands in for. Undefined if its rule cannot be read.
 */
export function occurrences(
  event: Component,
  first: Span,
  exceptions: Component[],
  place: Place,
): Span[] | undefined {
  const rule = lineOf(event, 'RRULE')?.value;
  const starts = rule ? startsByRule(rule, first, place) : [first.start.onClock];
  const onClock = (stamp: Stamp): number => onClockOf(first, stamp, place);
  const dayOf = (time: number): number => Math.floor(time / DAY);

  const replaced = exceptions.flatMap((exception) => stampsOf(exception, 'RECURRENCE-ID', place));
  const leftOut = new Set([...stampsOf(event, 'EXDATE', place), ...replaced].map(onClock).map(dayOf));
  return starts
    ?.concat(stampsOf(event, 'RDATE', place).map(onClock))
    .filter((start) => !leftOut.has(dayOf(start)))
    .map((start) => start - first.start.onClock)
    .map((shift) => ({ start: later(first.start, shift), end: later(first.end, shift) }));
}
