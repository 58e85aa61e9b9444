import { metresBetween } from '@/contract/places/distance';
import type { Position } from '@/contract/shapes';

import { namesCountry } from './countries';
import { keyOf, phrasesOf } from './keys';
import { textAt } from './packed-texts';
import type { TownIndex } from './town-index';

/** What is known of where the person searching is. */
export interface Whereabouts {
  country?: string;
  position?: Position;
}

/** One way to read what was typed: the start of a town's name, and what follows to say which one. */
export interface Reading {
  name: string;
  rest: string;
}

export interface Match {
  /** Places in the index's `names` and `towns`. */
  name: number;
  town: number;
  whole: boolean;
  score: number;
}

const MAX_MATCHES = 6;

/** A point is worth a tenfold population. So Roma is Rome for an Italian, and "cham" is Cham before Damascus. */
const POINTS = { namedArea: 10, ownName: 2.5, wholeName: 1.5, homeCountry: 2, nearby: 2.5 };
const NEARBY_METRES = 200_000;

export function positionOf({ towns }: TownIndex, town: number): Position {
  return { lat: towns.lat[town] ?? 0, lng: towns.lng[town] ?? 0 };
}

export function labelOf(
  { towns }: TownIndex,
  town: number,
): Record<'name' | 'region' | 'country' | 'timeZone', string> {
  const [name = '', region = '', country = '', timeZone = ''] = textAt(towns.labels, town).split('\t');
  return { name, region, country, timeZone };
}

/** Where the names from `key` on begin. */
function firstFrom({ names }: TownIndex, key: string): number {
  let [low, high] = [0, names.town.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (keyOf(textAt(names.spellings, middle)) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The points that a town earns by its size and its country or region, whatever name it is found by. */
function standingIn(index: TownIndex, rest: string, homeCountry?: string): (town: number) => number {
  const areas = phrasesOf(rest);
  const regions = rest.toUpperCase().match(/\b\w\w\b/g);
  const countryPoints = index.countries.map((code) => {
    if (areas.some((area) => namesCountry(area, code))) return POINTS.namedArea;
    return code === homeCountry ? POINTS.homeCountry : 0;
  });
  return (town) =>
    Math.log10((index.towns.population[town] ?? 0) + 100) +
    (countryPoints[index.towns.country[town] ?? 0] ?? 0) +
    (regions?.includes(labelOf(index, town).region) ? POINTS.namedArea : 0);
}

function withMatch(best: Match[], match: Match): Match[] {
  return [...best, match]
    .sort((a, b) => b.score - a.score)
    .filter(({ town }, at, all) => all.findIndex((other) => other.town === town) === at)
    .slice(0, MAX_MATCHES);
}

/** The likeliest towns for a reading, each once. */
export function rankTowns(index: TownIndex, reading: Reading, { country, position }: Whereabouts): Match[] {
  const wholeEnd = firstFrom(index, `${reading.name}\u0000`);
  const end = firstFrom(index, `${reading.name}\uFFFF`);
  const start = firstFrom(index, reading.name);
  if (start === end) return [];

  const standing = standingIn(index, reading.rest, country);
  let best: Match[] = [];
  for (let name = start; name < end; name += 1) {
    const town = index.names.town[name] ?? 0;
    const whole = name < wholeEnd;
    const toBeat = best[MAX_MATCHES - 1]?.score ?? 0;
    let score =
      standing(town) + (index.names.own[name] ? POINTS.ownName : 0) + (whole ? POINTS.wholeName : 0);
    // Two letters begin tens of thousands of names, so the distance is worked out only where it can matter.
    if (position && score + POINTS.nearby > toBeat) {
      score +=
        POINTS.nearby * Math.max(0, 1 - metresBetween(position, positionOf(index, town)) / NEARBY_METRES);
    }
    if (score > toBeat) best = withMatch(best, { name, town, whole, score });
  }
  return best;
}
