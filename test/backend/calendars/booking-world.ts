// A model of a rental's real reservations, and of what each platform's feed makes of them.

import fc from 'fast-check';

import type { SampleStay } from '@/dev/feed-server';

import { blocked, booked, closed } from '../../support/calendars';

const PLATFORMS = ['airbnb', 'vrbo', 'booking'] as const;
type Platform = (typeof PLATFORMS)[number];

interface Reservation {
  uid: string;
  platform: Platform;
  from: number;
  to: number;
}

const platform = fc.constantFrom(...PLATFORMS);
const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const of = <Type extends string, Fields>(
  type: Type,
  weight: number,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) => ({
  weight,
  arbitrary: fc.record(fields).map((values) => ({ type, ...(values as Fields) })),
});

const happening = fc.oneof(
  of('book', 6, { platform, lead: between(0, 9), nights: between(1, 4) }),
  of('changeCheckout', 2, { which: fc.nat(), nights: between(-2, 3) }),
  of('move', 1, { which: fc.nat(), days: between(-4, 6) }),
  of('cancel', 2, { which: fc.nat() }),
  of('newUid', 1, { which: fc.nat() }),
  of('outage', 1, { platform, answer: fc.constantFrom<number | string>(503, '<html>', 'BEGIN:VCALENDAR') }),
  of('night', 4, {}),
  of('startCleaning', 1, {}),
);

export const histories = fc.record({
  /** Whether Booking.com lists the other platforms' nights, and whether it fuses ranges that touch. */
  echoes: fc.boolean(),
  fuses: fc.boolean(),
  steps: fc.array(fc.record({ happening, order: fc.shuffledSubarray([...PLATFORMS], { minLength: 3 }) }), {
    maxLength: 24,
    size: 'max',
  }),
});

export type History = typeof histories extends fc.Arbitrary<infer Value> ? Value : never;

export function bookingWorld({ echoes, fuses }: History) {
  let reservations: Reservation[] = [];
  let uids = 0;
  const world = { today: 1, happen, feedOf, checkouts: () => reservations.map(({ to }) => to) };

  /** Takes the reservation in place of `old`, if its nights are free. */
  function place(wanted: Reservation, old?: Reservation) {
    const others = reservations.filter((other) => other !== old);
    const taken = others.some(({ from, to }) => from < wanted.to && wanted.from < to);
    if (taken || wanted.to <= Math.max(wanted.from, world.today)) return;
    reservations = [...others, wanted].sort((a, b) => a.from - b.from);
  }

  function happen(event: History['steps'][number]['happening']) {
    if (event.type === 'night') world.today += 1;
    if (event.type === 'book') {
      const from = world.today + event.lead;
      place({ uid: `stay${++uids}`, platform: event.platform, from, to: from + event.nights });
    }
    const ahead = reservations.filter(({ to }) => to > world.today);
    const chosen = 'which' in event && ahead[event.which % ahead.length];
    if (!chosen) return;
    if (event.type === 'cancel') reservations = reservations.filter((other) => other !== chosen);
    if (event.type === 'newUid') place({ ...chosen, uid: `stay${++uids}` }, chosen);
    if (event.type === 'changeCheckout') place({ ...chosen, to: chosen.to + event.nights }, chosen);
    if (event.type === 'move' && chosen.from + Math.min(event.days, 0) > world.today)
      place({ ...chosen, from: chosen.from + event.days, to: chosen.to + event.days }, chosen);
  }

  function bookingRanges() {
    const ranges: { from: number; to: number }[] = [];
    for (const { platform, from, to } of reservations) {
      if (to <= world.today || (platform !== 'booking' && !echoes)) continue;
      const last = ranges.at(-1);
      if (fuses && last?.to === from) last.to = to;
      else ranges.push({ from: Math.max(from, world.today), to });
    }
    return ranges.map(({ from, to }) => closed(from, to));
  }

  function feedOf(name: Platform): SampleStay[] {
    if (name === 'booking') return bookingRanges();
    return reservations
      .filter(({ to }) => to > world.today - 2)
      .map(({ uid, platform, from, to }) => (platform === name ? booked(uid, from, to) : blocked(from, to)));
  }

  return world;
}
