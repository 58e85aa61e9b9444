import { stat } from 'node:fs/promises';

import { sql } from 'drizzle-orm';

import type { StreetAddressRow } from '../database/schema/places';
import type { Context } from '../platform/context';
import { SetupError } from '../platform/settings';
import { phrasesOf } from './keys';
import { readOpenAddresses } from './open-addresses';

const BATCH_SIZE = 5_000;

type Store = Pick<Context, 'db'>;

interface Imported {
  read: number;
  skipped: number;
}

/** One statement, so that an import that is cut short leaves no address that a search cannot find. */
async function store({ db }: Store, addresses: StreetAddressRow[]): Promise<void> {
  const streets = new Map(
    addresses.map(({ cell, streetKey }) => [`${cell} ${streetKey}`, { cell, streetKey }]),
  );
  const phrases = [...streets.values()].flatMap((street) =>
    phrasesOf(street.streetKey).map((phrase) => ({ ...street, phrase })),
  );
  await db.execute(sql`
    with phrases as (
      insert into street_phrases (cell, phrase, street_key)
      select * from json_to_recordset(${JSON.stringify(phrases)}::json) as given(cell int, phrase text, "streetKey" text)
      on conflict do nothing)
    insert into street_addresses (cell, street_key, number_key, town, postcode, street, number, lat, lng)
    select distinct on (1, 2, 3, 4, 5) * from json_to_recordset(${JSON.stringify(addresses)}::json) as given(
      cell int, "streetKey" text, "numberKey" text, town text, postcode text,
      street text, number text, lat float8, lng float8)
    on conflict on constraint street_addresses_once do update
    set (street, number, lat, lng) = (excluded.street, excluded.number, excluded.lat, excluded.lng)`);
}

async function importFile(ctx: Store, file: string, report: (line: string) => void): Promise<Imported> {
  const { size } = await stat(file);
  const batch: StreetAddressRow[] = [];
  let [read, skipped, firstSkipped, percentShown] = [0, 0, 0, 0];

  for await (const { line, bytes, address } of readOpenAddresses(file)) {
    if (!address) {
      skipped += 1;
      firstSkipped ||= line;
      continue;
    }
    read += 1;
    if (batch.push(address) < BATCH_SIZE) continue;
    await store(ctx, batch.splice(0));
    const percent = Math.floor((bytes / size) * 100);
    if (percent > percentShown) report(`${percent}%: ${read} addresses`);
    percentShown = percent;
  }
  if (read === 0) throw new Error('no line has both a street and a position in degrees');
  await store(ctx, batch);

  report(`Addresses imported: ${read}.`);
  if (skipped > 0)
    report(`Lines without a usable street and position: ${skipped}, the first at line ${firstSkipped}.`);
  return { read, skipped };
}

/** Imports an OpenAddresses CSV file. An address that is already there is updated, so a repeat is safe. */
export function importAddresses(ctx: Store, file: string, report: (line: string) => void): Promise<Imported> {
  return importFile(ctx, file, report).catch((error: Error) => {
    const { message } = error.cause instanceof Error ? error.cause : error;
    throw new SetupError(`${file} could not be imported: ${message}.`);
  });
}
