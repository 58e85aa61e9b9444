import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { type Language, language as languages } from '@/contract/shapes';
import { translations, translatorFor } from '@/locales/translator';

function flatten(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

function sentencesOf(language: Language) {
  const permissions = JSON.parse(readFileSync(`locales/${language}/permissions.json`, 'utf8'));
  return new Map(flatten({ ...translations[language], permissions }));
}

/** A singular may spell its count out, as "a cleaning" does. */
function placeholdersOf(key: string, sentence = '') {
  const names = [...sentence.matchAll(/\{\{\s*([\w.]+)/g)].map(([, name]) => name);
  return [...new Set(names)]
    .filter((name) => name !== 'count' || !/_(one|zero)$/.test(key))
    .sort()
    .join();
}

const english = sentencesOf('en');

describe.each(languages.options)('the texts in %s', (language) => {
  const sentences = sentencesOf(language);
  const keys = [...sentences.keys()];
  const plurals = [...new Set(keys.flatMap((key) => key.match(/^(.*)_(one|other)$/)?.[1] ?? []))];

  it('have every key that English has, and no other', () => {
    expect({
      missing: [...english.keys()].filter((key) => !sentences.get(key)?.trim()),
      extra: keys.filter((key) => !english.has(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  it('have the placeholders that English has', () => {
    const differing = keys.filter(
      (key) => placeholdersOf(key, sentences.get(key)) !== placeholdersOf(key, english.get(key)),
    );
    expect(differing).toEqual([]);
  });

  it.each([0, 1, 1.5, 2, 1_000_000])('have their own plural form for %d', (count) => {
    const t = translatorFor(language);
    const lacking = plurals.filter((key) => {
      const { usedLng, res } = t(key, { count, defaultValue: '', returnDetails: true });
      return usedLng !== language || !res;
    });
    expect(lacking).toEqual([]);
  });
});
