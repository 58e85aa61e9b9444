import * as calls from '@/contract/calls';
import type { ProfileInput } from '@/contract/recruiting/shapes';
import { chatClient } from '@/dev/chat-client';

import type { TestBackend } from './backend';
import { aHost, HARBOUR_LOFT } from './host';

const KM_A_DEGREE = 111.195;

let placesUsed = 0;

/** A host whose property is far from every other test's, since a search sees the whole database. */
export async function aRecruiter(backend: TestBackend, lng = HARBOUR_LOFT.lng + 3 * placesUsed++) {
  const host = await aHost(backend);
  const property = await host.addProperty({ lng, timeZone: 'Europe/Lisbon' });
  const params = { propertyId: property.id };

  /** A cleaner who lives that far due north. */
  async function aNeighbour(name: string, km: number, answers: Partial<ProfileInput> = {}) {
    const cleaner = await backend.signIn({ name, role: 'cleaner' });
    const home = { town: 'Loures', lat: property.lat + km / KM_A_DEGREE, lng };
    const body: ProfileInput = {
      home,
      radiusKm: 50,
      languages: ['pt'],
      experience: 'some',
      listed: true,
      ...answers,
    };
    await cleaner.call(calls.saveCleanerProfile, { body });
    return { ...cleaner, ...chatClient(backend, cleaner) };
  }

  return {
    ...host,
    property,
    aNeighbour,
    search: (radiusKm: number, from = 0) =>
      host.owner.call(calls.searchCleaners, { params, query: { radiusKm, from } }),
    sendRequest: (radiusKm = 20) =>
      host.owner.call(calls.sendRecruitRequest, {
        params,
        body: { radiusKm, message: 'Saturdays, mostly.' },
      }),
    readRequest: async () => (await host.owner.call(calls.getRecruitRequest, { params })).request,
  };
}
