import { gzipSync } from 'node:zlib';

import { afterEach, expect, test, vi } from 'vitest';

import { download } from '@/backend/src/calendars/feed/download';
import { publicOnlyClient } from '@/backend/src/services/outbound';

import { ics } from '../../support/calendars';
import { rentalsForFile } from './support';

const { backend, feedHost, rentalWith } = await rentalsForFile();
afterEach(() => vi.useRealTimers());

const STAY = ['UID:a', 'DTSTART:20270305', 'DTEND:20270310'];
const ofBytes = (length: number) => ics(STAY).padEnd(length, '\n');

const ofEvents = (length: number) =>
  ics(
    STAY,
    ...Array.from({ length: length - 1 }, (_, uid) => [`UID:${uid}`, 'DTSTART:20270401', 'SUMMARY:Blocked']),
  );

const behindRedirects = (count: number): string => {
  const location = count > 1 ? behindRedirects(count - 1) : feedHost.serve(ics(STAY));
  return feedHost.serve((_, response) => response.writeHead(302, { location }).end());
};

test.each([
  ['tooLarge', 5 * 2 ** 20, (size: number) => feedHost.serve(ofBytes(size)), { megabytes: 5 }],
  ['tooManyEvents', 20_000, (size: number) => feedHost.serve(ofEvents(size)), { events: 20_000 }],
  ['tooManyRedirects', 5, behindRedirects, { redirects: 5 }],
])('%s: %i is taken, and one more is refused with the limit', async (code, limit, linkOf, values) => {
  const rental = await rentalWith();
  await expect(rental.add(linkOf(limit + 1))).rejects.toMatchObject({ code: `calendars.${code}`, values });
  expect(await rental.add(linkOf(limit))).toMatchObject({ created: 1 });
});

test('the size that counts is the unpacked one', async () => {
  const link = feedHost.serve((_, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(ofBytes(6 * 2 ** 20))),
  );
  await expect(download(backend.ctx, link)).rejects.toMatchObject({ code: 'tooLarge' });
});

test.each([
  [19_999, ics(STAY)],
  [20_000, 'timedOut'],
])('a feed that drips for %i ms', async (milliseconds, outcome) => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const link = feedHost.serve((_, response) => {
    response.write(ics(STAY).slice(0, 20));
    vi.advanceTimersByTime(milliseconds);
    response.end(ics(STAY).slice(20));
  });
  expect(await download(backend.ctx, link).catch(({ code }) => code)).toBe(outcome);
});

test('a connection that breaks part-way is no calendar', async () => {
  const link = feedHost.serve((_, response) => response.write(ics(STAY), () => response.destroy()));
  await expect(download(backend.ctx, link)).rejects.toMatchObject({ code: 'damaged' });
});

test.each(['127.0.0.1', 'localhost'])(
  'the production client does not reach this test’s own server as %s',
  async (name) => {
    const link = feedHost.serve(ics(STAY));
    const production = { ...backend.ctx, outbound: publicOnlyClient() };
    await expect(download(production, link.replace('127.0.0.1', name))).rejects.toMatchObject({
      code: 'privateAddress',
    });
    expect(feedHost.requestsFor(link)).toBe(0);
  },
);

test('a redirect is guarded too', async () => {
  // The same server of this test's, under a spelling that the test backend has not been allowed.
  const hidden = feedHost.serve(ics(STAY));
  const location = hidden.replace('127.0.0.1', '[::ffff:127.0.0.1]');
  const link = feedHost.serve((_, response) => response.writeHead(302, { location }).end());
  await expect(download(backend.ctx, link)).rejects.toMatchObject({ code: 'privateAddress' });
  expect(feedHost.requestsFor(hidden)).toBe(0);
});
