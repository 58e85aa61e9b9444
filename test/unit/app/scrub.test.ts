import { describe, expect, it } from 'vitest';

import { scrubEvent } from '@/device/scrub';

const TOKEN = 'kQ3v-Zr8_mWbT1xLp0aHc9YdEu5NsJfG7oRiVtKyA2w';

const reportOf = (text: string) =>
  JSON.stringify(
    scrubEvent({
      type: undefined,
      message: text,
      transaction: text,
      user: { username: text },
      extra: { text },
      request: { url: text, headers: { Referer: text }, data: text },
      breadcrumbs: [
        { category: 'console', message: text },
        { type: 'http', data: { url: text } },
      ],
      exception: { values: [{ type: 'Error', value: text }] },
    }),
  );

describe('a crash report', () => {
  it.each([
    ['No user has +351912345678', '912345678'],
    ['Could not call +33 6 12 34 56 78', '34 56'],
    ['Could not call (415) 555-0132', '555'],
    ['Cannot draw 4817#', '4817'],
    ['Bad reply {"entryCode":"blue heron"}', 'heron'],
    ['The entry code A7 did not fit', 'A7'],
    [`Authorization: Bearer ${TOKEN}`, TOKEN.slice(-12)],
    [`Cannot store ${TOKEN}`, TOKEN.slice(-12)],
    ['https://stayswept.example/o/aBcDeFgHiJk', 'aBcDeFgHiJk'],
    ['No screen for /o/aBcDeFgHiJk', 'aBcDeFgHiJk'],
    ['https://stayswept.example/api/media/x?signature=sEcReT', 'sEcReT'],
    ['Mail to ines@example.com failed', 'ines'],
  ])('about %j does not hold %j', (text, secret) => {
    expect(reportOf(text)).not.toContain(secret);
  });

  it('keeps what a developer needs to find the fault', () => {
    const exception = {
      type: 'TypeError',
      value: "Cannot read property 'name' of undefined",
      stacktrace: { frames: [{ filename: 'app:///main.jsbundle', lineno: 1, colno: 48_213 }] },
    };
    expect(scrubEvent({ type: undefined, exception: { values: [exception] } }).exception).toEqual({
      values: [exception],
    });
  });
});
