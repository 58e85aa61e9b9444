import { expect, test } from 'vitest';

import { calendarText, type SampleStay } from '@/dev/feed-server';
import type { Answer } from '@/dev/replay-case';
import { playCase } from '@/dev/replay-player';

import { booked } from '../../support/calendars';
import { backendForFile } from '../../support/shared-backend';

const backend = await backendForFile();

const holding = (stay: SampleStay) => ({ status: 200, body: calendarText('site', [stay]) });
const step = (now: string, answers: Record<string, Answer>) => ({
  now,
  answers: new Map(Object.entries(answers)),
});

test('a case may open on a failure, bring a feed in later, leave one out, and span years', async () => {
  const steps = [
    step('2027-03-01T09:00:00Z', { first: { status: 503 } }),
    step('2027-03-01T10:00:00Z', { second: holding(booked('b', 12, 15)) }),
    step('2027-03-02T09:00:00Z', { first: holding(booked('a', 5, 10)) }),
    step('2029-03-01T09:00:00Z', { second: { status: 404 } }),
  ];
  const results = [];
  for await (const result of playCase(backend, { name: 'odd', property: { maxGuests: 6 }, steps }))
    results.push(result);

  const both = [{ start: '2027-03-10T11:00', windowEnd: '2027-03-12T16:00', guests: 6 }, {}];
  expect(results).toMatchObject([
    { step: 0, cleanings: [], feedErrors: ['first'] },
    { step: 1, cleanings: [{ start: '2027-03-15T11:00' }], feedErrors: ['first'] },
    { step: 2, cleanings: both, feedErrors: [] },
    { step: 3, cleanings: both, feedErrors: ['second'] },
  ]);
});
