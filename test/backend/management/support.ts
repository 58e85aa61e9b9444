import { beforeEach } from 'vitest';

import { calendarSources } from '@/backend/src/database/schema/calendars';
import { connections } from '@/backend/src/database/schema/management';
import type { Vendor } from '@/contract/management/shapes';
import type { Answer, Asked, StandInAccount } from '@/dev/vendors/account';

import { aHostAt } from '../../support/management';
import { backendForFile } from '../../support/shared-backend';

export const CANCELLED = { hostaway: 'cancelled', beds24: 'cancelled', smoobu: 'cancellation' };

export const isLookUp = ({ path, query }: Asked) =>
  /reservations\/\d/.test(path) || query.has('id') || query.has('apartmentId');
export const isBookingList = (asked: Asked) =>
  /(reservations|bookings)$/.test(asked.path) && !isLookUp(asked);
export const isLaterPage = (asked: Asked) =>
  isBookingList(asked) && (asked.query.has('afterId') || Number(asked.query.get('page')) > 1);

/** A backend for a whole test file, in which each test's accounts are the only ones. */
export async function accountsForFile() {
  const backend = await backendForFile();
  beforeEach(async () => {
    backend.vendors.intercept = undefined;
    await backend.ctx.db.delete(connections);
    await backend.ctx.db.delete(calendarSources);
  });

  return {
    backend,
    /** A host whose account is connected, with all its listings imported. */
    async importedFrom(vendor: Vendor, account: Partial<StandInAccount> = {}) {
      const host = await aHostAt(backend, vendor, account);
      await host.connect();
      await host.importAll();
      return host;
    },
    /** Records the requests from now on. `instead` may answer in the vendor's place. */
    watch(instead?: (asked: Asked) => Answer | false | void | Promise<void>) {
      const requests: (Asked & { status: number })[] = [];
      backend.vendors.intercept = async (asked, usual) => {
        const answer = (await instead?.(asked)) || usual();
        requests.push({ ...asked, status: answer.status ?? 200 });
        return answer;
      };
      return requests;
    },
  };
}
