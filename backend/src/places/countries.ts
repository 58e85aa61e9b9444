import { type Language, language } from '@/contract/shapes';
import { CONVENTIONS } from '@/locales/conventions';

import { keyOf } from './keys';

const OTHER_NAMES: Record<string, string[]> = {
  GB: ['uk', 'england', 'scotland', 'wales', 'northern ireland', 'great britain'],
  NL: ['holland'],
  US: ['usa'],
};

const namers: Partial<Record<Language, Intl.DisplayNames>> = {};
const keys = new Map<string, string[]>();

export function countryName(code: string, reader: Language): string {
  const namer = (namers[reader] ??= new Intl.DisplayNames(CONVENTIONS[reader].tag, { type: 'region' }));
  return namer.of(code) ?? code;
}

function keysOf(code: string): string[] {
  const known = keys.get(code) ?? [
    ...language.options.map((each) => keyOf(countryName(code, each))),
    ...(OTHER_NAMES[code] ?? []),
  ];
  keys.set(code, known);
  return known;
}

export function isCountryName(key: string, code: string): boolean {
  return keysOf(code).includes(key);
}

/** Whether the key is a country's code, or begins its name in one of the app's languages. */
export function namesCountry(key: string, code: string): boolean {
  return key.length <= code.length
    ? key === code.toLowerCase() || isCountryName(key, code)
    : keysOf(code).some((name) => name.startsWith(key));
}
