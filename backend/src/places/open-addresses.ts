import { createReadStream } from 'node:fs';
import { Duplex, pipeline } from 'node:stream';
import { TextDecoderStream } from 'node:stream/web';

import { parse } from 'csv-parse';

import { position, text } from '@/contract/shapes';

import type { StreetAddressRow } from '../database/schema/places';
import { cellOf, keyOf } from './keys';

const NEEDED_COLUMNS = ['LON', 'LAT', 'STREET'];
const MAX_LINES_BEFORE_HEADER = 20;
const NO_HEADER = `its first lines name no ${NEEDED_COLUMNS.join(', ')} columns with commas between them`;

const words = text(200).overwrite((value) => value.replace(/\s+/g, ' '));
const addressShape = position.extend({ street: words.min(1), number: words, town: words, postcode: words });

/** Many sources write everything in capitals. */
function inUsualCase(name: string): string {
  return name === name.toUpperCase()
    ? name.replace(/(?<=[\p{L}\d])\p{L}+/gu, (rest) => rest.toLowerCase())
    : name;
}

function degrees(written: string): number {
  return Number(written.replace(',', '.').replace('−', '-').trim() || NaN);
}

function addressIn(record: string[], header: string[]): StreetAddressRow | null {
  const cell = (column: string): string => record[header.indexOf(column)] ?? '';
  const { data } = addressShape.safeParse({
    lat: degrees(cell('LAT')),
    lng: degrees(cell('LON')),
    street: inUsualCase(cell('STREET')),
    number: cell('NUMBER'),
    town: inUsualCase(cell('CITY')),
    postcode: cell('POSTCODE'),
  });
  // A filled cell past the last column means a stray comma, so the others may be out of place.
  const shifted = record.slice(header.length).some((extra) => extra.trim());
  if (!data || shifted || (data.lat === 0 && data.lng === 0)) return null;
  return {
    ...data,
    cell: cellOf(data),
    streetKey: keyOf(data.street),
    numberKey: keyOf(data.number).replaceAll(' ', ''),
  };
}

/** Streams an OpenAddresses CSV file. A line without a usable street and position has no address. */
export async function* readOpenAddresses(
  file: string,
): AsyncGenerator<{ line: number; bytes: number; address: StreetAddressRow | null }> {
  const parser = parse({
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_empty_values: true,
  });
  // A failure at any stage ends the parser with it, and so the loop below.
  pipeline(
    createReadStream(file),
    Duplex.fromWeb(new TextDecoderStream('utf-8', { fatal: true })),
    parser,
    () => undefined,
  );

  let header: string[] | undefined;
  for await (const { record, info } of parser as AsyncIterable<{
    record: string[];
    info: { lines: number; bytes: number };
  }>) {
    if (header) {
      yield { line: info.lines, bytes: info.bytes, address: addressIn(record, header) };
      continue;
    }
    const names = record.map((name) => name.trim().toUpperCase());
    if (NEEDED_COLUMNS.every((column) => names.includes(column))) header = names;
    else if (info.lines > MAX_LINES_BEFORE_HEADER) break;
  }
  if (!header) throw new Error(NO_HEADER);
}
