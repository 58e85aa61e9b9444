import { and, eq } from 'drizzle-orm';

import { type CleaningRow, cleanings } from '@/backend/src/database/schema/cleanings';
import { found } from '@/backend/src/platform/refusal';
import { atLocalTime, localDay, shiftDay } from '@/contract/time';

import type { FeedServer } from '../feed-server';
import type { StagedBackend } from '../staged-backend';

export const SAMPLE_ZONE = 'Europe/Lisbon';

/** Where the samples' story is played. Its days are counted from today. */
export interface Stage {
  backend: StagedBackend;
  feeds: FeedServer;
  /** When the story ends. */
  now: Date;
  day(daysFromToday: number): string;
  /** Sets the backend's clock. */
  travelTo(daysFromToday: number, clockTime: string): void;
  cleaningAt(property: { id: string }, daysFromToday: number): Promise<CleaningRow>;
}

export function setStage(backend: StagedBackend, feeds: FeedServer): Stage {
  const now = backend.clock.now();
  const day = (daysFromToday: number): string => shiftDay(localDay(now, SAMPLE_ZONE), daysFromToday);
  return {
    backend,
    feeds,
    now,
    day,
    travelTo: (daysFromToday, clockTime) =>
      backend.clock.set(atLocalTime(day(daysFromToday), clockTime, SAMPLE_ZONE)),
    async cleaningAt(property, daysFromToday) {
      const onThatDay = and(eq(cleanings.propertyId, property.id), eq(cleanings.day, day(daysFromToday)));
      const [cleaning] = await backend.ctx.db.select().from(cleanings).where(onThatDay);
      return found(cleaning);
    },
  };
}
