import { tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { smallestUnitsIn } from '@/contract/billing/currency';
import type { Language } from '@/contract/shapes';
import { daysBetween, localDateTime, MINUTE, type Moment, shiftDay } from '@/contract/time';

import { CONVENTIONS, type Conventions } from './conventions';

/** Writes a moment in a time zone (the reader's, if none is given), or a calendar day such as `2027-03-10`. */
type Writer = (when: Moment, timeZone?: string) => string;

interface DateFormatter {
  /** 11:00 */
  time: Writer;
  /** Wed */
  weekday: Writer;
  /** Wed 10 */
  shortDay: Writer;
  /** Wed 10 March */
  day: Writer;
  /** Wednesday 10 March */
  longDay: Writer;
  /** 10 Mar */
  dayMonth: Writer;
  /** 10 Mar 2027 */
  shortDate: Writer;
  /** 10 March 2027 */
  date: Writer;
  /** March. Like `monthYear`, it also takes `2027-03`. */
  month: Writer;
  /** March 2027 */
  monthYear: Writer;
  /** Wed 10, 11:00 */
  shortDayTime: Writer;
  /** Wed 10 March, 11:00 */
  dayTime: Writer;
  /** Wednesday 10 March, 11:00 */
  longDayTime: Writer;
  /** 10 March 2027, 11:00 */
  dateTime: Writer;
  /** 10 March 2027, 11:00:42 UTC+01:00 */
  timestamp: Writer;
  /** 11:00 – 13:30 */
  timeRange: (from: Moment, to: Moment, timeZone?: string) => string;
  /** 8 Mar – 14 Mar */
  dayRange: (from: Moment, to: Moment, timeZone?: string) => string;
  /** tomorrow; or, further off, Wed 10 March */
  relativeDay: (when: Moment, now: Moment, timeZone?: string) => string;
  /** tomorrow, 08:00 */
  relativeDayTime: (when: Moment, now: Moment, timeZone?: string) => string;
  /** 4 minutes ago */
  ago: (when: Moment, now: Moment) => string;
  /** Monday is 1 and Sunday 7. */
  weekdayName: (weekday: number, width?: keyof typeof WEEKDAY_PATTERNS) => string;
  /** Central European Standard Time */
  zoneName: (timeZone: string, at: Moment) => string;
  /** The zone's name, but only where its clocks then differ from the reader's. */
  foreignZone: (timeZone: string, at: Moment, readerZone?: string) => string | undefined;
}

interface ValueFormatter {
  /** 1,234.5 */
  number: (value: number) => string;
  /** 1234.5, for a field. */
  editableNumber: (value: number) => string;
  /** €12.50, from the currency's smallest unit. */
  money: (minorUnits: number, currency: string) => string;
  /** 2 h 30 min */
  duration: (minutes: number) => string;
  /** 40 m, 1.2 km, 12 km */
  distance: (metres: number) => string;
  /** Ana, Marek and Inês */
  list: (items: readonly string[]) => string;
  /** +351 912 345 678 */
  phone: (e164: string) => string;
  /** For a day or a month that starts a line: most languages write them in lower case. */
  capitalise: (text: string) => string;
}

export type Formatter = DateFormatter & ValueFormatter & { locale: string };

const CALENDAR_DAY = /^\d{4}-\d\d(-\d\d)?$/;
const WEEKDAY_PATTERNS = { narrow: 'ccccc', short: 'ccc', long: 'cccc' };
const A_SUNDAY = '2024-01-07';

/** What a clock there shows, as `2027-03-10T11:00`. */
function onClock(when: Moment, timeZone: string | undefined): string {
  const zone = typeof when === 'string' && CALENDAR_DAY.test(when) ? 'UTC' : timeZone;
  return zone ? localDateTime(when, zone) : format(when, "yyyy-MM-dd'T'HH:mm");
}

const isoDay: Writer = (when, timeZone) => onClock(when, timeZone).slice(0, 10);
const time: Writer = (when, timeZone) => onClock(when, timeZone).slice(11);

function minutesAheadOfUtc(at: Moment, timeZone: string | undefined): number {
  return timeZone ? tzOffset(timeZone, new Date(at)) : -new Date(at).getTimezoneOffset();
}

const exactTime: Writer = (when, timeZone) => {
  const seconds = new Date(when).toISOString().slice(17, 19);
  const offset = minutesAheadOfUtc(when, timeZone);
  return `${time(when, timeZone)}:${seconds} UTC${offset < 0 ? '-' : '+'}${time(Math.abs(offset) * MINUTE, 'UTC')}`;
};

function dateFormatter({ tag, dates: locale, patterns, words }: Conventions): DateFormatter {
  const writer =
    (pattern: string): Writer =>
    (when, timeZone) =>
      format(parseISO(isoDay(when, timeZone)), pattern, { locale });
  const withTime =
    (pattern: string, clock = time): Writer =>
    (when, timeZone) =>
      `${writer(pattern)(when, timeZone)}, ${clock(when, timeZone)}`;
  const dayMonth = writer(patterns.dayMonth);

  const relativeDay: DateFormatter['relativeDay'] = (when, now, timeZone) => {
    const [day, today] = [isoDay(when, timeZone), isoDay(now, timeZone)];
    const daysAhead = daysBetween(today, day);
    const needsYear = Math.abs(daysAhead) > 180;
    return (
      [words.yesterday, words.today, words.tomorrow][daysAhead + 1] ??
      writer(needsYear ? patterns.date : patterns.day)(day)
    );
  };
  const zoneName: DateFormatter['zoneName'] = (timeZone, at) =>
    new Intl.DateTimeFormat(tag, { timeZone, hour: 'numeric', timeZoneName: 'long' })
      .formatToParts(new Date(at))
      .find((part) => part.type === 'timeZoneName')?.value ?? timeZone;

  return {
    time,
    dayMonth,
    relativeDay,
    zoneName,
    weekday: writer(WEEKDAY_PATTERNS.short),
    shortDay: writer(patterns.shortDay),
    day: writer(patterns.day),
    longDay: writer(patterns.longDay),
    shortDate: writer(`${patterns.dayMonth} y`),
    date: writer(patterns.date),
    month: writer('LLLL'),
    monthYear: writer(patterns.monthYear),
    shortDayTime: withTime(patterns.shortDay),
    dayTime: withTime(patterns.day),
    longDayTime: withTime(patterns.longDay),
    dateTime: withTime(patterns.date),
    timestamp: withTime(patterns.date, exactTime),
    timeRange: (from, to, timeZone) => `${time(from, timeZone)} – ${time(to, timeZone)}`,
    dayRange: (from, to, timeZone) => `${dayMonth(from, timeZone)} – ${dayMonth(to, timeZone)}`,
    relativeDayTime: (when, now, timeZone) => `${relativeDay(when, now, timeZone)}, ${time(when, timeZone)}`,
    // A phone's clock may run behind the server's, so a moment still to come is also "just now".
    ago: (when, now) =>
      new Date(now).getTime() - new Date(when).getTime() < MINUTE
        ? words.justNow
        : formatDistanceStrict(when, now, { locale, addSuffix: true, roundingMethod: 'floor' }),
    weekdayName: (weekday, width = 'short') => writer(WEEKDAY_PATTERNS[width])(shiftDay(A_SUNDAY, weekday)),
    foreignZone: (timeZone, at, readerZone) =>
      minutesAheadOfUtc(at, timeZone) === minutesAheadOfUtc(at, readerZone)
        ? undefined
        : zoneName(timeZone, at),
  };
}

function valueFormatter({ tag, words }: Conventions): ValueFormatter {
  const grouped = new Intl.NumberFormat(tag, { maximumFractionDigits: 3 });
  const ungrouped = new Intl.NumberFormat(tag, { maximumFractionDigits: 6, useGrouping: false });
  return {
    number: (value) => grouped.format(value),
    editableNumber: (value) => ungrouped.format(value),
    money: (minorUnits, currency) =>
      new Intl.NumberFormat(tag, { style: 'currency', currency }).format(
        minorUnits / smallestUnitsIn(currency),
      ),
    duration: (length) => {
      const [hours, minutes] = [Math.floor(Math.round(length) / 60), Math.round(length) % 60];
      if (hours === 0) return `${minutes} ${words.minutes}`;
      return minutes === 0
        ? `${hours} ${words.hours}`
        : `${hours} ${words.hours} ${minutes} ${words.minutes}`;
    },
    distance: (metres) =>
      Math.round(metres) < 1000
        ? `${Math.round(metres)} m`
        : `${grouped.format(Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0)))} km`,
    // Hermes has no Intl.ListFormat.
    list: (items) =>
      items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} ${words.and} ${items.at(-1)}`,
    phone: (e164) => parsePhoneNumberFromString(e164)?.formatInternational() ?? e164,
    capitalise: (text) => text.charAt(0).toUpperCase() + text.slice(1),
  };
}

const formatters: Partial<Record<Language, Formatter>> = {};

/** Dates and numbers as a reader of this language writes them, for the app and the backend. */
export function formatterFor(language: Language): Formatter {
  const conventions = CONVENTIONS[language];
  return (formatters[language] ??= {
    locale: conventions.tag,
    ...dateFormatter(conventions),
    ...valueFormatter(conventions),
  });
}
