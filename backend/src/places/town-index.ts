// Sorting the towns' names takes seconds, so it is done once, into a file that loads in milliseconds.

import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { readTowns, type SourceTown } from './geonames';
import { type PackedTexts, packTexts } from './packed-texts';

/** Raise the number whenever the data, the layout below or `keyOf` changes. */
const INDEX_FILE = 'dist/towns-1.bin';

export interface TownIndex {
  /** Largest first. A label is the name, region, country code and time zone, between tabs. */
  towns: {
    labels: PackedTexts;
    lat: Float32Array;
    lng: Float32Array;
    population: Uint32Array;
    country: Uint8Array;
  };
  /** The codes that `towns.country` points at. */
  countries: string[];
  /** Every name of every town, in the order of their keys. */
  names: { spellings: PackedTexts; town: Uint32Array; own: Uint8Array };
}

function indexOf(towns: SourceTown[]): TownIndex {
  const countries = [...new Set(towns.map(({ country }) => country))];
  const names = towns
    .flatMap((source, town) =>
      source.names.map(({ key, spelling }, at) => ({ key, spelling, town, own: at === 0 })),
    )
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
  return {
    countries,
    towns: {
      labels: packTexts(towns.map(({ label }) => label)),
      lat: Float32Array.from(towns, ({ lat }) => lat),
      lng: Float32Array.from(towns, ({ lng }) => lng),
      population: Uint32Array.from(towns, ({ population }) => population),
      country: Uint8Array.from(towns, ({ country }) => countries.indexOf(country)),
    },
    names: {
      spellings: packTexts(names.map(({ spelling }) => spelling)),
      town: Uint32Array.from(names, ({ town }) => town),
      own: Uint8Array.from(names, ({ own }) => Number(own)),
    },
  };
}

/** Writes the index file, unless it is there. The build does this, so that no search has to wait for it. */
export async function prepareTownIndex(): Promise<void> {
  if (existsSync(INDEX_FILE)) return;
  const content = serialize(indexOf(await readTowns()));
  const unfinished = `${INDEX_FILE}.${randomUUID()}`;
  await mkdir(dirname(INDEX_FILE), { recursive: true });
  await writeFile(unfinished, content);
  await rename(unfinished, INDEX_FILE);
}

let loading: Promise<TownIndex> | undefined;

/** Loaded for the first search, and then kept. */
export function townIndex(): Promise<TownIndex> {
  return (loading ??= prepareTownIndex()
    .then(async (): Promise<TownIndex> => deserialize(await readFile(INDEX_FILE)))
    .catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
}
