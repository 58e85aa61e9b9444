import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { FeedError } from '@/backend/src/calendars/feed/feed-error';
import { readCalendar } from '@/backend/src/calendars/feed/read';

import { ics } from '../../support/calendars';

const NIGHTS = ['DTSTART;VALUE=DATE:20270305', 'DTEND;VALUE=DATE:20270310'];

const read = (text: string) => readCalendar(text, 'America/New_York', '2027-03-01');
const entries = (...events: string[][]) => read(ics(...events)).entries;
const dates = (...events: string[][]) =>
  entries(...events).map((entry) =>
    [entry.checkIn.slice(5), entry.checkInTime, 'to', entry.checkOut.slice(5), entry.checkOutTime]
      .filter(Boolean)
      .join(' '),
  );

describe('titles', () => {
  test.each([
    ['block', ['Airbnb (Not available)', ' BLOCKED  by guesty ', 'RoomStatus Fully booked', 'not available']],
    ['block', ['Indisponible', 'Bloqueado', 'NICHT VERFÜGBAR', 'Bloccato', 'Indisponi\u0301vel', 'Bloque']],
    [
      'tentative',
      ['Tentative', 'Tentative - Ann-Marie', 'Provisoire – Léa', 'Vorläufig - Jo', 'Provisória - Zé'],
    ],
    ['cancelled', ['Canceled: Ann', 'Storniert']],
    ['range', ['closed - not available']],
    [
      'stay',
      [
        '',
        'Reserved - Ann Blocked',
        'Not available until noon',
        'Tentatively Jo',
        'Reserviert',
        'constructor',
      ],
    ],
  ])('a %s: %j', (kind, titles) => {
    const kinds = entries(
      ...titles.map((title, uid) => [`UID:${uid}`, `SUMMARY;LANGUAGE=en:${title}`, ...NIGHTS]),
    );
    expect(kinds.map((entry) => entry.kind)).toEqual(titles.map(() => kind));
  });

  test('Smoobu’s check-in and check-out events are no stays, but a stay of several nights so titled is', () => {
    expect(
      dates(
        ['UID:1', 'SUMMARY:Ann Vale', ...NIGHTS],
        ['UID:1', 'SUMMARY:Check-in Ann Vale\\, Loft', 'DTSTART:20270305T160000', 'DTEND:20270305T170000'],
        ['UID:3', 'SUMMARY:Check-out', 'DTSTART;VALUE=DATE:20270310', 'DTEND;VALUE=DATE:20270311'],
        ['UID:4', 'SUMMARY:Check-in Bo', 'DTSTART;VALUE=DATE:20270320', 'DTEND;VALUE=DATE:20270324'],
      ),
    ).toEqual(['03-05 to 03-10', '03-20 to 03-24']);
  });
});

test.each([
  ['no end', ['DTSTART;VALUE=DATE:20270305'], '03-05 to 03-06'],
  ['a duration over a clock change', ['DTSTART;VALUE=DATE:20271104', 'DURATION:P1W'], '11-04 to 11-11'],
  ['a duration with hours', ['DTSTART:20270305T160000', 'DURATION:P2DT18H30M'], '03-05 16:00 to 03-08 10:30'],
  ['dashes', ['DTSTART:2027-03-05', 'DTEND:2027-03-10'], '03-05 to 03-10'],
  ['UTC', ['DTSTART:20270306T010000Z', 'DTEND:20270315T140000Z'], '03-05 20:00 to 03-15 10:00'],
  [
    'an offset',
    ['DTSTART:2027-03-05T22:00:00+01:00', 'DTEND:20270310T070000-0800'],
    '03-05 16:00 to 03-10 10:00',
  ],
  [
    'dates written as UTC midnights',
    ['DTSTART:20270305T000000Z', 'DTEND:20270310T000000Z'],
    '03-05 to 03-10',
  ],
  ['an end at 23:59', ['DTSTART:20270305T150000', 'DTEND:20270310T235959'], '03-05 15:00 to 03-10'],
  [
    'an alarm inside',
    [...NIGHTS, 'BEGIN:VALARM', 'DURATION:PT5M', 'SUMMARY:Blocked', 'END:VALARM'],
    '03-05 to 03-10',
  ],
])('an event with %s', (_, lines, expected) => {
  expect(dates(lines)).toEqual([expected]);
});

test.each([
  ['Europe/Paris', '10:00'],
  ['"Europe/Paris"', '10:00'],
  ['/mozilla.org/20050126_1/Europe/Paris', '10:00'],
  ['Romance Standard Time', '10:00'],
  ['"(UTC+01:00) Brussels, Copenhagen, Madrid, Paris"', '10:00'],
  ['Asia/Kolkata', '05:30'],
  ['UTC', '11:00'],
  ['Our own zone', '08:00'],
  ['Nowhere', '16:00'],
  ['"tzone://Microsoft/Custom"', '16:00'],
])('16:00 in the zone %s is %s at the property', (tzid, time) => {
  const definition =
    'BEGIN:VTIMEZONE\nTZID:Our own zone\nBEGIN:STANDARD\nDTSTART:19700101T000000\nTZOFFSETTO:+0300\nEND:STANDARD\nEND:VTIMEZONE\n';
  const text = ics(['DTSTART:20270305', `DTEND;TZID=${tzid}:20270310T160000`]).replace(
    'BEGIN:VEVENT',
    `${definition}$&`,
  );
  expect(read(text).entries).toMatchObject([{ checkOut: '2027-03-10', checkOutTime: time }]);
});

test('without UIDs, a cancelled event does not hide a stay on the same dates', () => {
  const cancelled = [...NIGHTS, 'STATUS:CANCELLED'];
  expect(entries(cancelled, NIGHTS, cancelled)).toMatchObject([{ kind: 'stay' }]);
});

describe('repeated UIDs', () => {
  const on = (from: string, to: string, ...more: string[]) => [
    'UID:x',
    `DTSTART:202703${from}`,
    `DTEND:202703${to}`,
    ...more,
  ];

  test('are separate stays, unless they are copies or revisions of one', () => {
    expect(dates(on('05', '10'), on('12', '15'))).toEqual(['03-05 to 03-10', '03-12 to 03-15']);
    expect(dates(on('05', '10'), on('05', '11'))).toEqual(['03-05 to 03-11']);
    expect(dates(on('12', '15', 'SEQUENCE:2'), on('05', '10', 'SEQUENCE:1'))).toEqual(['03-12 to 03-15']);
    expect(dates(on('05', '10'), on('06', '11', 'RECURRENCE-ID:20270305'))).toEqual(['03-06 to 03-11']);
  });

  test('of a repeating event give each occurrence, less those left out or moved', () => {
    const weekends = on(
      '05',
      '07',
      'RRULE:FREQ=WEEKLY;UNTIL=20270326',
      'EXDATE;VALUE=DATE:20270312',
      'RDATE:20270501',
    );
    expect(dates(weekends, on('20', '23', 'RECURRENCE-ID;VALUE=DATE:20270319')).sort()).toEqual([
      '03-05 to 03-07',
      '03-20 to 03-23',
      '03-26 to 03-28',
      '05-01 to 05-03',
    ]);
  });

  test('a rule without an end is followed for a year, on the same clock time', () => {
    const monthly = entries([
      'UID:x',
      'DTSTART:20200103T160000',
      'DTEND:20200105T100000',
      'RRULE:FREQ=MONTHLY;BYDAY=1FR',
    ]);
    expect(monthly.map(({ checkOutTime }) => checkOutTime)).toEqual(Array(12).fill('10:00'));
  });

  test.each(['FREQ=SECONDLY', 'FREQ=DAILY;INTERVAL=-1', 'FREQ=WEEKLY;UNTIL=soon'])(
    'the rule %s is unreadable',
    (rule) => {
      expect(read(ics(on('05', '07', `RRULE:${rule}`), NIGHTS))).toMatchObject({
        entries: [{}],
        unreadableUids: [expect.any(String)],
      });
    },
  );
});

test.each([
  ['Guests: 3', { guests: 3, pet: false, baby: false }],
  ['ADULTS:2\\, Children: 1\\, Infants: 1', { guests: 3, baby: true }],
  ['Number of guests: 2<br>Pets: yes', { guests: 2, pet: true }],
  ['Guests: 2 adults\\, 2 children\\, 1 pet', { guests: 4, pet: true }],
  ['Late arrival\r\nStatus: cancelled once\r\nAdults: 2', { kind: 'stay', guests: 2 }],
  ['Children: 2\\nPets: no\\nInfants: none', { guests: null, pet: false, baby: false }],
  ['Guest: 06 12 34 56 78\\nMax guests: 6\\nGuests:\\n4 nights', { guests: null }],
  ['Guest: Sim Lee\\nNo pets: 1 allergy', { guests: null, pet: false }],
  ['Confirmation code: HA-7Q2X9', { reservationCode: 'HA-7Q2X9' }],
])('the description %j', (description, expected) => {
  expect(entries([`DESCRIPTION:${description}`, ...NIGHTS])).toMatchObject([expected]);
});

describe('a whole calendar', () => {
  const whole = ics(['UID:a', 'SUMMARY:Booked', ...NIGHTS]);

  test.each([
    ['a byte order mark and blank lines', `\uFEFF\r\n${whole}\r\n\r\n`],
    ['bare carriage returns', whole.replaceAll('\n', '')],
    ['doubled line ends and trailing spaces', whole.replaceAll('\r\n', ' \r\r\n')],
    ['lower-case names', whole.replace(/^[A-Z]+/gm, (name) => name.toLowerCase())],
    ['a cache’s comment after it', `${whole}\n<!-- served in 0.2 s -->`],
  ])('may have %s', (_, text) => {
    expect(read(text)).toEqual(read(whole));
  });

  test('is never a download cut off, wherever that happens', () => {
    for (let length = 0; length < whole.length; length += 1)
      expect(() => read(whole.slice(0, length))).toThrow(FeedError);
  });

  test.each([`<pre>\n${whole}\n</pre>`, whole.replace('END:VEVENT\r\n', ''), ics(['UID:a', 'DTSTART:soon'])])(
    'is not %j',
    (text) => {
      expect(() => read(text)).toThrow(FeedError);
    },
  );
});

test('mutations of the fixtures give an error or sound entries, and never a crash or a hang', () => {
  const folder = join(import.meta.dirname, '../../fixtures/feeds');
  const fixtures = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ics'))
    .sort()
    .map((name) => readFileSync(join(folder, name), 'utf8'));
  const insertion = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(
      ...'09:;"\\\n',
      '\nRRULE:FREQ=DAILY\n',
      '\nDURATION:P9999D\n',
      '\nUID:__proto__\n',
      ';TZID=toString',
      ';"'.repeat(5000),
    ),
    fc.constantFrom(...fixtures.flatMap((text) => text.split(/(?=\n)/))),
  );
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(12), insertion), {
    minLength: 1,
    maxLength: 4,
  });

  fc.assert(
    fc.property(fc.constantFrom(...fixtures), edits, (fixture, changes) => {
      const text = changes.reduce(
        (so, [at, cut, inserted]) =>
          so.slice(0, at % so.length) + inserted + so.slice((at % so.length) + cut),
        fixture,
      );
      let found;
      try {
        found = read(text).entries;
      } catch (error) {
        return void expect(error).toBeInstanceOf(FeedError);
      }
      expect(found.filter(({ checkIn, checkOut }) => !(Date.parse(checkIn) <= Date.parse(checkOut)))).toEqual(
        [],
      );
    }),
    { seed: 2027, numRuns: 5000 },
  );
});
