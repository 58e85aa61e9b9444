import { metresBetween } from '@/contract/places/distance';
import { MIN_SEARCH_LENGTH, type Town } from '@/contract/places/shapes';
import type { Language, Position } from '@/contract/shapes';

import { countryName } from './countries';
import { keyOf } from './keys';
import { textAt } from './packed-texts';
import { type TownIndex, townIndex } from './town-index';
import { labelOf, type Match, positionOf, rankTowns, type Reading, type Whereabouts } from './town-ranking';

const CITY_POPULATION = 50_000;
const WORD_WITH_DIGIT = /[^\s,]*\d[^\s,]*/g;

/** Likeliest first: all of it is the town; one part between commas is; its first words are. Postcodes are left out. */
function readingsOf(typed: string): Reading[] {
  const parts = typed
    .replace(WORD_WITH_DIGIT, '')
    .split(/[,(\n]/)
    .map(keyOf)
    .filter(Boolean);
  const words = parts.join(' ').split(' ');
  return [
    { name: keyOf(typed), rest: '' },
    ...parts.map((name, at) => ({ name, rest: parts.slice(at + 1).join(' ') })),
    ...words
      .map((_, at) => ({ name: words.slice(0, at).join(' '), rest: words.slice(at).join(' ') }))
      .reverse(),
  ].filter(({ name }) => name.length >= MIN_SEARCH_LENGTH);
}

/** Towns are listed largest first, so the search ends at the first that is too small. */
function nearest(
  index: TownIndex,
  here: Position,
  isLargeEnough: (town: number) => boolean,
  country?: number,
): number | undefined {
  let best: { town?: number; metres: number } = { metres: Infinity };
  for (let town = 0; town < index.towns.lat.length && isLargeEnough(town); town += 1) {
    if (country !== undefined && index.towns.country[town] !== country) continue;
    const metres = metresBetween(here, positionOf(index, town));
    if (metres < best.metres) best = { town, metres };
  }
  return best.town;
}

function nearestCity(index: TownIndex, town: number): string | null {
  const { population, country } = index.towns;
  const isCity = (other: number): boolean => (population[other] ?? 0) >= CITY_POPULATION;
  const city = nearest(index, positionOf(index, town), isCity, country[town]);
  return city === undefined || city === town ? null : labelOf(index, city).name;
}

function hasNamesake(index: TownIndex, town: number, matches: Match[]): boolean {
  const shown = (each: number): string => {
    const { name, region, country } = labelOf(index, each);
    return [name, region, country].join();
  };
  return matches.some((other) => other.town !== town && shown(other.town) === shown(town));
}

/** Somebody who types all of "Roma" wants to read Roma, and neither Rome nor the Hungarian Róma. */
function spellingFor({ names }: TownIndex, { name, town }: Match, typed: string): string {
  const first = textAt(names.spellings, name);
  for (let at = name; names.town[at] === town; at += 1) {
    const spelling = textAt(names.spellings, at);
    if (keyOf(spelling) === keyOf(first) && typed.toLowerCase().includes(spelling.toLowerCase()))
      return spelling;
  }
  return first;
}

function describe(index: TownIndex, match: Match, matches: Match[], typed: string, language: Language): Town {
  const { name: ownName, region, country, timeZone } = labelOf(index, match.town);
  const { lat, lng } = positionOf(index, match.town);
  const name = match.whole ? spellingFor(index, match, typed) : ownName;
  return {
    name,
    alsoCalled: name === ownName ? null : ownName,
    region: region || null,
    near: hasNamesake(index, match.town, matches) ? nearestCity(index, match.town) : null,
    country: countryName(country, language),
    lat: Number(lat.toFixed(4)),
    lng: Number(lng.toFixed(4)),
    timeZone,
  };
}

export async function suggestTowns(
  typed: string,
  language: Language,
  whereabouts: Whereabouts,
): Promise<Town[]> {
  const index = await townIndex();
  for (const reading of readingsOf(typed)) {
    const matches = rankTowns(index, reading, whereabouts);
    if (matches.length > 0) return matches.map((match) => describe(index, match, matches, typed, language));
  }
  return [];
}

export async function nearestTownName(position: Position): Promise<string> {
  const index = await townIndex();
  return labelOf(index, nearest(index, position, () => true) ?? 0).name;
}

/** Where the likeliest town of exactly that name lies. `country` is a code or a name, and may be empty. */
export async function locateTown(name: string, country: string): Promise<Position | undefined> {
  if (!keyOf(name)) return undefined;
  const index = await townIndex();
  const match = rankTowns(index, { name: keyOf(name), rest: keyOf(country) }, {}).find(({ whole }) => whole);
  return match && positionOf(index, match.town);
}
