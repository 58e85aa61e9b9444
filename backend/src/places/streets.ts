import { sql } from 'drizzle-orm';

import { MIN_SEARCH_LENGTH, type StreetAddress } from '@/contract/places/shapes';
import type { Language, Position } from '@/contract/shapes';

import type { Context } from '../platform/context';
import { cellsAround, keyOf } from './keys';

const MAX_SUGGESTIONS = 5;
/** Bounds the work for a start, such as "rua", that thousands of streets share. */
const STREETS_A_CELL = 25;
const NUMBER_FIRST: Language[] = ['en', 'fr'];

const NUMBER = String.raw`\d+(?: ?(?:bis|ter|[a-z]))?`;
const LEADING_NUMBER = new RegExp(`^(?<number>${NUMBER}) (?<street>.+)`);
const LATER_NUMBERS = new RegExp(String.raw`(?: n[or]?)? (?<number>${NUMBER})\b`, 'g');

interface Reading {
  street: string;
  number: string;
  leading: boolean;
}

/** Any number may be the house's or part of the street's name, as in "Rua 25 de Abril 12". */
function readingsOf(typed: string, language: Language): Reading[] {
  // What follows a comma is a floor or the town, unless the comma only sets the number apart.
  const key = keyOf(typed.replace(/(\p{L}{2}.*?),\s*(?!n[.ºo°r]*\s*\d)\p{L}.*/iu, '$1'));
  const { street = '', number = '' } = LEADING_NUMBER.exec(key)?.groups ?? {};
  return [
    { street: key, number: '', leading: NUMBER_FIRST.includes(language) },
    { street, number, leading: true },
    ...[...key.matchAll(LATER_NUMBERS)].map(({ index, groups }) => ({
      street: key.slice(0, index),
      number: groups?.number ?? '',
      leading: false,
    })),
  ]
    .filter((reading) => reading.street.length >= MIN_SEARCH_LENGTH)
    .map((reading) => ({ ...reading, number: reading.number.replace(' ', '') }));
}

export async function suggestStreets(
  ctx: Context,
  typed: string,
  around: Position,
  language: Language,
): Promise<StreetAddress[]> {
  const readings = readingsOf(typed, language);
  if (readings.length === 0) return [];
  const { rows } = await ctx.db.execute<StreetAddress>(sql`
    select
      case when reading."leading" then concat_ws(' ', nullif(house.number, ''), house.street)
        else concat_ws(' ', house.street, nullif(house.number, '')) end as street,
      trim(house.postcode || ' ' || house.town) as town, house.lat, house.lng
    from json_to_recordset(${JSON.stringify(readings)}::json) as reading(street text, number text, "leading" boolean),
      unnest(${sql.param(cellsAround(around))}::int[]) as near(cell),
      lateral (
        select distinct street_key from (
          select street_key from street_phrases
          where cell = near.cell and phrase ~>=~ reading.street and phrase ~<~ (reading.street || chr(1114111))
          order by phrase using ~<~ limit ${STREETS_A_CELL}) as phrases
      ) as named,
      lateral (
        select * from street_addresses
        where cell = near.cell and street_key = named.street_key and starts_with(number_key, reading.number)
        order by length(number_key), number_key fetch first (${MAX_SUGGESTIONS}) rows with ties
      ) as house
    order by
      house.number_key = reading.number desc, length(house.number_key), house.number_key,
      abs(house.lat - ${around.lat}) + abs(house.lng - ${around.lng})
    limit ${MAX_SUGGESTIONS}`);
  return rows;
}
