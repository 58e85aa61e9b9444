import { afterAll } from 'vitest';

import { applyCommands } from '@/backend/src/cleanings/apply';
import { transact } from '@/backend/src/platform/transaction';
import type { Cleaning } from '@/contract/cleanings/state';
import type { StageOptions } from '@/dev/staged-backend';

import { aRental, type Served, startFeedHost } from '../../support/calendars';
import { backendForFile } from '../../support/shared-backend';

/** A backend and a feed host for a whole test file. */
export async function rentalsForFile(options?: StageOptions) {
  const backend = await backendForFile(options);
  const feedHost = await startFeedHost();
  afterAll(() => feedHost.close());

  return {
    backend,
    feedHost,
    /** A rental with these calendars, whose cleaner has seen the first offers. */
    async rentalWith(feeds: Record<string, Served> = {}) {
      const rental = await aRental(backend, feedHost);
      await rental.sync(feeds);
      await rental.news();
      return rental;
    },
    /** Has its cleaner accept a cleaning and check in. */
    begin: ({ id: cleaningId, cleanerId }: Cleaning) =>
      transact(backend.ctx, (tx) =>
        applyCommands(
          tx,
          [
            { type: 'accept', cleaningId },
            {
              type: 'checkIn',
              cleaningId,
              at: tx.now,
              position: null,
              distanceM: null,
              place: 'no_location',
              receivedAt: null,
            },
          ],
          cleanerId,
        ),
      ),
  };
}
