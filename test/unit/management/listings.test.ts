import { expect, test } from 'vitest';

import { suggestMatches } from '@/backend/src/management/matches';
import { splitAddress } from '@/backend/src/management/vendors/address';

test.each([
  ['3 Quai Bleu, Nantes', 'FR', { street: '3 Quai Bleu', town: 'Nantes' }],
  ['12, Rue Haute, 75001 Paris, France', 'FR', { street: '12, Rue Haute', town: 'Paris' }],
  ['800 Elm St, Apt 4, Austin, TX 78701, USA', 'US', { street: '800 Elm St, Apt 4', town: 'Austin' }],
  ['4 Mill Lane, London SW1A 1AA, UK', 'GB', { street: '4 Mill Lane', town: 'London' }],
  ['Rua das Flores, 12, Porto', 'PT', { street: 'Rua das Flores, 12', town: 'Porto' }],
  [
    'Rua das Flores 12, Ribeira, 4050-262 Porto',
    'PT',
    { street: 'Rua das Flores 12, Ribeira', town: 'Porto' },
  ],
  ['3 Quai Bleu', undefined, { street: '3 Quai Bleu' }],
])('%s is split into its street and town', (line, country, parts) => {
  expect(splitAddress(line, country)).toEqual(parts);
});

const here = { lat: 38.7077, lng: -9.1435 };

test.each([
  [{ name: 'L1', publicName: 'Château Bleu' }, { name: 'chateau-bleu' }],
  [
    { name: 'L1', street: 'Rua do Sol, 12', town: 'Porto' },
    { name: 'Mine', street: '12 rua do sol', town: 'Porto' },
  ],
  [
    { name: 'L1', position: here },
    { name: 'Mine', position: { ...here, lat: 38.7079 } },
  ],
])('%o is matched to %o', (listing, property) => {
  const other = { id: 'other', name: 'Other', position: { ...here, lat: 38.71 } };
  expect([...suggestMatches([{ id: 'l', ...listing }], [other, { id: 'p', ...property }])]).toEqual([
    ['l', 'p'],
  ]);
});

test('flats in one building are matched by name, and never by guessing', () => {
  const flats = (...names: string[]) => names.map((name) => ({ id: name, name, position: here }));
  expect([...suggestMatches(flats('A', 'B', 'C'), flats('a', 'Attic'))]).toEqual([['A', 'a']]);
});
