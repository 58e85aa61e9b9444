import { and, type SQL, sql } from 'drizzle-orm';

import { fold } from '@/contract/fold';

import { properties, type PropertyRow } from '../database/schema/properties';

type Words = Pick<PropertyRow, 'name' | 'clientName' | 'street' | 'town'>;

export function searchKeysOf({
  name,
  clientName,
  street,
  town,
}: Words): Pick<PropertyRow, 'searchKey' | 'sortKey'> {
  return {
    searchKey: fold([name, clientName, street, town].join(' ')),
    sortKey: fold(name).replace(/\d+/g, (digits) => digits.padStart(8, '0')),
  };
}

/** The properties that have every word of the search in their name, client or address. */
export function matchingProperties(search: string): SQL | undefined {
  const words = fold(search)
    .split(/[\s,]+/)
    .filter(Boolean);
  return and(...words.map((word) => sql`strpos(${properties.searchKey}, ${word}) > 0`));
}
