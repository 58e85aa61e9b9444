import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { streetAddresses } from '@/backend/src/database/schema/places';
import { importAddresses } from '@/backend/src/places/import-addresses';
import * as calls from '@/contract/calls';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile();
const olivia = await backend.signIn();
const folder = await mkdtemp(join(tmpdir(), 'stayswept-addresses-'));
beforeEach(async () => void (await backend.ctx.db.delete(streetAddresses)));
afterAll(() => rm(folder, { recursive: true }));

const LISBON = { lat: 38.7251, lng: -9.1498 };
const FILE = `LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH
-9.1435,38.7077,12,Rua do Alecrim,,Lisboa,,,1200-017,,a1
-9.1435,38.7077,12,Rua do Alecrim,3 Esq,Lisboa,,,1200-017,,a2
-9.1431,38.7099,120,Rua do Alecrim,,Lisboa,,,1200-018,,a3
-9.1271,38.7119,31A,RUA DOS REMÉDIOS,,LISBOA,,,,,a4
-9.2001,38.7502,7,Rua 25 de Abril,,Amadora,,,,,a5
-8.6102,41.1496,12,Rua do Alecrim,,Porto,,,,,a6
`;

async function load(content: string | Buffer) {
  const file = join(folder, 'addresses.csv');
  const lines: string[] = [];
  await writeFile(file, content);
  await importAddresses(backend.ctx, file, (line) => lines.push(line));
  return lines;
}

const suggest = async (search: string) =>
  (await olivia.call(calls.suggestStreets, { query: { search, ...LISBON } })).addresses;

describe('street suggestions', () => {
  it('gives the exact position of each house near the town, the typed number first', async () => {
    await load(FILE);
    expect(await suggest('12 alecr')).toEqual([
      { street: '12 Rua do Alecrim', town: '1200-017 Lisboa', lat: 38.7077, lng: -9.1435 },
      { street: '120 Rua do Alecrim', town: '1200-018 Lisboa', lat: 38.7099, lng: -9.1431 },
    ]);
  });

  it.each([
    ['Rua do Alecrim 120', 'Rua do Alecrim 120'],
    ['rua do alecrim, nº 120, 3 Esq', 'Rua do Alecrim 120'],
    ['120, Rua do Alecrim, Lisboa', '120 Rua do Alecrim'],
    ['remedios 31 a', 'Rua Dos Remédios 31A'],
    ['Rua 25 de Abril 7', 'Rua 25 de Abril 7'],
    ['25 de abril', '7 Rua 25 de Abril'],
  ])('reads "%s" as %s', async (typed, street) => {
    await load(FILE);
    expect((await suggest(typed))[0].street).toBe(street);
  });

  it('has none where nothing was imported', async () => {
    expect(await suggest('Rua do Alecrim')).toEqual([]);
  });
});

describe('importing OpenAddresses', () => {
  it('updates what a second import has again, and doubles nothing', async () => {
    await load(FILE);
    await load(FILE.replace('38.7099', '38.7101'));

    expect(await backend.ctx.db.$count(streetAddresses)).toBe(5);
    expect(await suggest('alecrim 120')).toMatchObject([{ lat: 38.7101 }]);
  });

  it('takes columns in any order and case, as a spreadsheet saves them', async () => {
    await load(
      '\uFEFFLisbon export\r\n\r\nStreet, Number ,lat,lon\r\n" Rua do  Alecrim",12,"38,7077","-9,1435"\r\n,,,\r\n',
    );
    expect(await suggest('alecrim')).toEqual([
      { street: '12 Rua do Alecrim', town: '', lat: 38.7077, lng: -9.1435 },
    ]);
  });

  it('counts the lines that it cannot use, and names the first', async () => {
    const lines = await load(`${FILE},,3,Rua Nova\n-9.14,38.71,4,\n-87231,104562,5,Rua Nova\n`);
    expect(lines).toEqual([
      'Addresses imported: 6.',
      'Lines without a usable street and position: 3, the first at line 8.',
    ]);
  });

  it('reports progress through a long file', async () => {
    const houses = Array.from({ length: 11_000 }, (_, number) => `-9.14,38.71,${number},Avenida Longa`);
    const lines = await load(['LON,LAT,NUMBER,STREET', ...houses].join('\n'));

    expect(lines).toEqual([
      expect.stringMatching(/^4\d%: 5000 /),
      expect.stringMatching(/^9\d%: 10000 /),
      'Addresses imported: 11000.',
    ]);
    expect(await suggest('10999 longa')).toHaveLength(1);
  });

  it('says what is wrong with a file that it cannot read', async () => {
    await expect(load(FILE.replaceAll(',', ';'))).rejects.toThrow('with commas between them');
    await expect(load(Buffer.from(FILE, 'latin1'))).rejects.toThrow(/utf-8/i);
    await expect(importAddresses(backend.ctx, join(folder, 'none.csv'), () => undefined)).rejects.toThrow(
      'no such file',
    );
  });
});
