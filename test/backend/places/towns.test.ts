import { beforeAll, describe, expect, it } from 'vitest';

import { prepareTownIndex } from '@/backend/src/places/town-index';
import * as calls from '@/contract/calls';
import { MINUTE } from '@/contract/time';
import type { Person } from '@/dev/api-client';
import { aHost } from '@/test/support/host';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile();
const olivia = await backend.signIn();
beforeAll(prepareTownIndex, 2 * MINUTE);

const suggest = async (search: string, person: Person = olivia) =>
  (await person.call(calls.suggestTowns, { query: { search } })).towns;

describe('town suggestions', () => {
  it('gives a town’s position, zone and country', async () => {
    expect((await suggest('sint'))[0]).toMatchObject({
      name: 'Sintra',
      country: 'Portugal',
      lat: 38.801,
      lng: -9.3783,
      timeZone: 'Europe/Lisbon',
    });
  });

  it.each([
    ['EVORA', 'Évora'],
    ['  sintra ', 'Sintra'],
    ['Sintra, Portugal', 'Sintra'],
    ['sintra portugal', 'Sintra'],
    ['2710-405 Sintra', 'Sintra'],
    ['8 Rua dos Pinheiros, Sintra', 'Sintra'],
    ['lodz', 'Łódź'],
    ['tromso', 'Tromsø'],
    ['St Malo', 'Saint-Malo'],
    ['aix en provence', 'Aix-en-Provence'],
    ['L’Aquila', "L'Aquila"],
    ['MÜNCHEN', 'München'],
    ['roma, italia', 'Roma'],
    ['львів', 'Львів'],
  ])('reads "%s" as %s', async (typed, name) => {
    expect((await suggest(typed))[0].name).toBe(name);
  });

  it('keeps the local name that was typed, and says which town that is', async () => {
    expect((await suggest('lisboa'))[0]).toMatchObject({ name: 'Lisboa', alsoCalled: 'Lisbon' });
  });

  it('puts a town’s own name above a larger one’s other names', async () => {
    expect((await suggest('cham'))[0].alsoCalled).toBeNull();
  });

  it('tells towns of one name apart by the city that each is near', async () => {
    const towns = await suggest('Neustadt, Germany');
    const cities = towns
      .filter(({ name, alsoCalled }) => name === 'Neustadt' && !alsoCalled)
      .map(({ near }) => near);

    expect(new Set(cities.filter(Boolean)).size).toBeGreaterThan(1);
    expect((await suggest('Cascais'))[0].near).toBeNull();
  });

  it('follows a country in any of the languages, or a state', async () => {
    expect((await suggest('Valencia, Spanien'))[0].country).toBe('Spain');
    expect((await suggest('Valencia, Venez'))[0].country).toBe('Venezuela');
    expect((await suggest('Portland, ME'))[0]).toMatchObject({ region: 'ME', timeZone: 'America/New_York' });
    expect((await suggest('Paris TX USA'))[0].region).toBe('TX');
  });

  it('prefers the country of the caller’s number, and names it in their language', async () => {
    const lucia = await backend.signIn({ phone: '+34612345678', language: 'es' });

    expect((await suggest('cordoba'))[0].country).toBe('Argentina');
    expect((await suggest('cordoba', lucia))[0].country).toBe('España');
  });

  it('prefers the town near the caller’s other property', async () => {
    const host = await aHost(backend);
    expect((await suggest('portland', host.owner))[0].region).toBe('OR');

    await host.addProperty({ town: 'Brunswick', lat: 43.91, lng: -69.97 });
    expect((await suggest('portland', host.owner))[0].region).toBe('ME');
  });

  it.each(['', 'a', '12345', '%_', 'qqqzzz'])('has nothing for "%s"', async (typed) => {
    expect(await suggest(typed)).toEqual([]);
  });
});
