import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { CodeLogKind } from '@/contract/entry-codes/shapes';

import { insertionOrder, moment } from '../columns';
import { propertyReference } from './properties';

/** Apart from the property's row, so that no query for a property ever carries its code. */
export const entryCodes = pgTable('entry_codes', {
  propertyId: propertyReference().primaryKey(),
  encryptedCode: text().notNull(),
  /** A keyed hash, equal wherever an organisation uses the same code. */
  fingerprint: text().notNull(),
  setAt: moment().notNull(),
});

export const codeLog = pgTable(
  'code_log',
  {
    propertyId: propertyReference(),
    sequence: insertionOrder(),
    kind: text().$type<CodeLogKind>().notNull(),
    membershipId: uuid().notNull(),
    /** Of the code that the person learned. */
    fingerprint: text(),
    at: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.propertyId, table.sequence] }), index().on(table.membershipId)],
);
