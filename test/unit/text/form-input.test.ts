import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import { phoneNumber } from '@/contract/accounts/phone';
import { language, text } from '@/contract/shapes';
import { formatterFor } from '@/locales/format';
import { translatorFor } from '@/locales/translator';
import { issueSentence } from '@/utils/issue-sentence';
import { matchesSearch } from '@/utils/matches-search';
import { readNumber } from '@/utils/read-number';

describe('a typed number', () => {
  test.each([
    ['1,5', 1.5],
    [' 1.5 ', 1.5],
    [',5', 0.5],
    ['2,', 2],
    ['0,125', 0.125],
    ['1234,567', 1234.567],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1\u202f234', 1234],
    ['1’234.5', 1234.5],
    ['1.234.567', 1_234_567],
    ['−３', -3],
    ['1,234', 'ambiguous'],
    ['12.500', 'ambiguous'],
    ['1,2,3', 'unreadable'],
    ['1.234.5', 'unreadable'],
    ['1 5', 'unreadable'],
    ['1e3', 'unreadable'],
    ['two', 'unreadable'],
    ['', 'unreadable'],
  ])('"%s" is %s', (typed, reading) => {
    expect(readNumber(typed)).toBe(reading);
  });

  test('is never misread when written as any of the languages writes it', () => {
    fc.assert(
      fc.property(fc.constantFrom(...language.options), fc.nat(), (code, thousandths) => {
        const value = thousandths / 1000;
        expect([value, 'ambiguous']).toContain(readNumber(formatterFor(code).number(value)));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('a field’s error', () => {
  const t = translatorFor('en');

  test.each<[z.ZodType, unknown, string]>([
    [text(5).min(1), '   ', 'Fill this in to continue.'],
    [text(5), 'Harbour Loft', 'Use at most 5 characters.'],
    [z.number(), null, 'Fill this in to continue.'],
    [z.number(), 'lots', 'Enter a number, such as 2 or 1.5.'],
    [z.number(), '1,250', 'This could mean thousands or decimals. Write it like 1250 or like 1.25.'],
    [z.int(), 1.5, 'Enter a whole number.'],
    [z.number().positive(), 0, 'Enter more than 0.'],
    [z.number().max(1000), 1001, 'Enter 1,000 or less.'],
    [z.array(z.string()).min(1), [], 'Choose at least 1.'],
    [phoneNumber, '12', t('accounts.refusals.badPhone')],
  ])('case %# says what to do', (shape, value, sentence) => {
    const [issue] = shape.safeParse(value, { reportInput: true }).error?.issues ?? [];
    expect(issue && issueSentence(t, formatterFor('en'), issue)).toBe(sentence);
  });
});

test('a search needs all its words, in any order, case or accents', () => {
  expect(matchesSearch(' carvalho INES', 'Inês Carvalho')).toBe(true);
  expect(matchesSearch('ines santos', 'Inês Carvalho', null)).toBe(false);
});
