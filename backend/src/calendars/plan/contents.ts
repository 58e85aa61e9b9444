import type { Booking } from '../../database/schema/calendars';
import { type Contents, type Entry, eventUid } from '../reading';
import { asCancelled, asListed, asUnlisted, isWorthKeeping, noteCutShort, revivedTurnovers } from './booking';
import { matchEntries } from './identity';
import { followRange, rangesWithin, turnoversWithin, withTurnovers } from './ranges';
import { sortedByDay } from './sorted';
import { type Setting, startOfHindsight } from './state';

/** One source's bookings, brought in line with what it holds now. Ranges that have fused into another are left out. */
export function followContents(
  sourceId: string,
  stored: Booking[],
  contents: Contents,
  setting: Setting,
): Booking[] {
  const { today } = setting;
  const longAgo = startOfHindsight(setting.now);
  const entries = contents.entries.filter(({ checkOut }) => checkOut >= longAgo);
  const matches = matchEntries(entries, stored, today);
  const accountedFor = new Set(matches.values());
  const ranges = sortedByDay(stored.filter(isLiveRange), ({ checkOut }) => checkOut);
  const turnovers = ranges.flatMap((range) => range.turnovers);

  function asRange(entry: Entry, match: Booking | undefined): Booking {
    const parts = rangesWithin(entry, ranges, today).filter(
      (part) => part === match || !accountedFor.has(part),
    );
    for (const part of parts) accountedFor.add(part);
    const known = match && isLiveRange(match) ? match : parts[0];
    const listed = asListed(entry, known ?? match ?? { id: setting.newId(), sourceId });
    if (known) return followRange(listed, { known, parts, turnovers }, today);
    const revived = match ? revivedTurnovers(match) : [];
    return withTurnovers(listed, turnoversWithin(listed, [...revived, ...turnovers]));
  }

  const present = entries.flatMap((entry) => {
    const match = matches.get(entry);
    if (entry.kind === 'cancelled') return match ? asCancelled(match, today) : [];
    if (entry.kind === 'range') return asRange(entry, match);
    return asListed(entry, match ?? { id: setting.newId(), sourceId });
  });
  const unreadable = new Set(contents.unreadableUids);
  const absent = stored
    .filter((booking) => !accountedFor.has(booking))
    .map((booking) => (unreadable.has(eventUid(booking.externalUid)) ? booking : asUnlisted(booking, today)))
    .filter(isWorthKeeping);

  const storedById = new Map(stored.map((booking) => [booking.id, booking]));
  return [...present, ...absent].map((booking) => {
    const before = storedById.get(booking.id);
    return before ? noteCutShort(before, booking, setting) : booking;
  });
}

function isLiveRange({ range, state }: Booking): boolean {
  return range && state !== 'cancelled';
}
