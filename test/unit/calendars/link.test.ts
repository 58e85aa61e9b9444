import { expect, test } from 'vitest';

import { calendarLink } from '@/contract/calendars/link';

const AIRBNB = 'https://www.airbnb.com/calendar/ical/123.ics?s=abc&locale=en';

const refusalOf = (link: string) => calendarLink.safeParse(link).error?.issues.map(({ message }) => message);

test.each([
  ` ${AIRBNB}\n`,
  `<${AIRBNB}>`,
  AIRBNB.replace('ical/', 'ical/\r\n \u200B'),
  AIRBNB.replace('https://', ''),
  AIRBNB.replace('&', '&amp;'),
])('%j is the link that was meant', (pasted) => {
  expect(calendarLink.parse(pasted)).toBe(AIRBNB);
});

test.each([
  'https://admin.booking.com/hotel/hoteladmin/ical.html?t=abc',
  'https://ical.booking.com/v1/export?t=abc',
  'http://www.vrbo.com/icalendar/abc.ics?nonTentative',
  'webcal://calendars.example/published/2/abc',
])('%s may be a calendar', (link) => {
  expect(refusalOf(link)).toBeUndefined();
});

test.each([
  'https://www.airbnb.co.uk/rooms/123?adults=2',
  'airbnb.com/h/harbour-loft',
  'https://www.booking.com/hotel/pt/harbour-loft.html',
  'https://www.vrbo.com/1234567',
])('%s is a listing page', (link) => {
  expect(refusalOf(link)).toEqual(['calendars.listingPage']);
});

test.each(['', 'my calendar', 'listing.ics', 'ftp://calendars.example/a.ics', 'https://'])(
  '%j is no link',
  (link) => {
    expect(refusalOf(link)).toEqual(['calendars.notALink']);
  },
);
