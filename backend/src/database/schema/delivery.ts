import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { moment } from '../columns';
import { userReference } from './accounts';

/** The link in a message that answers its offers without signing in. */
export const offerLinks = pgTable(
  'offer_links',
  {
    tokenHash: text().primaryKey(),
    userId: userReference(),
    /** Each cleaning's version when it was offered. Any answer or change raises it, and so ends that offer. */
    versions: jsonb().$type<Record<string, number>>().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
