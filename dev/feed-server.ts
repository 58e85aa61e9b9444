import { randomBytes } from 'node:crypto';

import { serveLocally } from './loopback';

export interface SampleStay {
  uid: string;
  checkIn: string;
  checkOut: string;
  /** The event's title. By default Airbnb's for a stay. */
  title?: string;
  /** Lines such as `Guests: 4`, `Pets: 1` or `Infants: 1`. */
  details?: string[];
}

/** A calendar's stays, or the HTTP status that it fails with. */
export type SampleFeed = SampleStay[] | { status: number };

/** Stands in for the booking platforms. */
export interface FeedServer {
  feeds: Map<string, SampleFeed>;
  linkTo(name: string): string;
  /** Sets what a calendar holds from now on, and returns its link. */
  serve(name: string, feed: SampleFeed): string;
  close(): Promise<void>;
}

export function stay(checkIn: string, checkOut: string, more: Partial<SampleStay> = {}): SampleStay {
  return { uid: randomBytes(4).toString('hex'), checkIn, checkOut, ...more };
}

function eventLines(
  { uid, checkIn, checkOut, title = 'Reserved', details = [] }: SampleStay,
  stamp: string,
): string[] {
  const reservation = `Reservation URL: https://www.airbnb.com/hosting/reservations/details/HM${uid.toUpperCase()}`;
  return [
    'BEGIN:VEVENT',
    `DTSTAMP:${stamp}`,
    `DTSTART;VALUE=DATE:${checkIn.replaceAll('-', '')}`,
    `DTEND;VALUE=DATE:${checkOut.replaceAll('-', '')}`,
    `UID:${uid}`,
    `SUMMARY:${title}`,
    `DESCRIPTION:${[...(title === 'Reserved' ? [reservation] : []), ...details].join('\\n')}`,
    'END:VEVENT',
  ];
}

/** A calendar in the shape of the platform that its name ends in: `-vrbo`, `-booking`, or else Airbnb. */
export function calendarText(name: string, stays: SampleStay[]): string {
  const producers: Record<string, string> = {
    vrbo: '-//HomeAway.com, Inc.//EN',
    booking: '-//admin.booking.com\\, b.v.//NONSGML v1.0//EN',
  };
  const producer = producers[name.split('-').at(-1) ?? ''] ?? '-//Airbnb Inc//Hosting Calendar 1.0//EN';
  // Like the real platforms, it stamps every event with the time of the fetch.
  const stamp = new Date().toISOString().replace(/[-:]|\.\d+/g, '');
  const events = stays.flatMap((entry) => eventLines(entry, stamp));
  return ['BEGIN:VCALENDAR', `PRODID:${producer}`, 'VERSION:2.0', ...events, 'END:VCALENDAR', ''].join(
    '\r\n',
  );
}

export async function startFeedServer(port = 0): Promise<FeedServer> {
  const feeds = new Map<string, SampleFeed>();
  const server = await serveLocally((request, response) => {
    const name = request.url?.match(/^\/([\w-]+)\.ics/)?.[1] ?? '';
    const feed = feeds.get(name) ?? { status: 404 };
    if (Array.isArray(feed))
      response.writeHead(200, { 'content-type': 'text/calendar' }).end(calendarText(name, feed));
    else response.writeHead(feed.status).end();
  }, port);
  const linkTo = (name: string): string => `${server.url}/${name}.ics`;

  return {
    feeds,
    linkTo,
    serve(name, feed) {
      feeds.set(name, feed);
      return linkTo(name);
    },
    close: server.close,
  };
}
