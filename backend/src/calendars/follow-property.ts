import { eq } from 'drizzle-orm';

import { calendarSources } from '../database/schema/calendars';
import type { Transaction } from '../platform/transaction';
import { replan } from './apply';
import { pollSoon } from './due';

/**
 * Plans a property's cleanings afresh from its stored bookings, once its times have changed or it is restored.
 * Its sources are read again too: their times depend on its zone, and it is not polled while archived.
 */
export async function replanProperty(tx: Transaction, propertyId: string): Promise<void> {
  await replan(tx, propertyId, (calendars) => calendars);
  await pollSoon(tx, eq(calendarSources.propertyId, propertyId));
}
