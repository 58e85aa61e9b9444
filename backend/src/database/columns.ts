import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

// Drizzle infers a table's row type from these builders, so their return types stay inferred.

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** No column defaults to the database's `now()`: every time comes from the backend's clock. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

export const insertionOrder = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
