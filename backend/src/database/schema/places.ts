import { sql } from 'drizzle-orm';
import { doublePrecision, index, integer, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';

/** Imported by the operator. A `cell` is a square of the map, and a key is text as it is searched. */
export const streetAddresses = pgTable(
  'street_addresses',
  {
    cell: integer().notNull(),
    streetKey: text().notNull(),
    numberKey: text().notNull(),
    town: text().notNull(),
    postcode: text().notNull(),
    street: text().notNull(),
    number: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'street_addresses_once',
      columns: [table.cell, table.streetKey, table.numberKey, table.town, table.postcode],
    }),
    index('street_addresses_by_number').on(
      table.cell,
      table.streetKey,
      sql`length(number_key)`,
      table.numberKey,
    ),
  ],
);
export type StreetAddressRow = typeof streetAddresses.$inferSelect;

/** Each street's name from each of its words on, so that "alecrim" finds Rua do Alecrim through an index. */
export const streetPhrases = pgTable(
  'street_phrases',
  { cell: integer().notNull(), phrase: text().notNull(), streetKey: text().notNull() },
  (table) => [
    uniqueIndex('street_phrases_once').on(table.cell, table.phrase.op('text_pattern_ops'), table.streetKey),
  ],
);
