import type { CallInput } from '@/contract/call';
import * as calls from '@/contract/calls';
import type { MemberRole } from '@/contract/teams/shapes';
import type { Person, Profile } from '@/dev/api-client';

type PropertyAnswers = CallInput<typeof calls.addProperty>['body'];

interface SignsIn {
  signIn(profile?: Partial<Profile>): Promise<Person>;
}

/** In Lisbon, whose clocks show UTC until the last Sunday of March. Checkout is at 11:00 and check-in at 16:00. */
export const HARBOUR_LOFT = {
  name: 'Harbour Loft',
  street: '12 Rua do Alecrim',
  town: 'Lisbon',
  lat: 38.7077,
  lng: -9.1435,
  positionExact: true,
  bedrooms: 1,
  bathrooms: 1,
  maxGuests: 4,
  petsAllowed: true,
  durationMin: 120,
} satisfies PropertyAnswers;

/** An owner with an organisation, and ways to grow it through the API. */
export async function aHost(backend: SignsIn, profile: Partial<Profile> = {}, name = 'Tagus Stays') {
  const person = await backend.signIn(profile);
  const { id: organisationId, membershipId } = await person.call(calls.createOrganisation, {
    body: { name },
  });
  const owner = { ...person, membershipId };
  const params = { organisationId };

  /** Invites a number, and leaves the invitation waiting. */
  const invite = (body: CallInput<typeof calls.inviteMember>['body']) =>
    owner.call(calls.inviteMember, { params, body });

  /** Has somebody who is already signed in join the team. */
  async function join(newcomer: Person, role: 'cleaner' | 'manager' = 'cleaner', propertyIds: string[] = []) {
    const { id } = await invite({ phone: newcomer.phone, role, propertyIds });
    await newcomer.call(calls.acceptInvitation, { params: { membershipId: id } });
    return { ...newcomer, membershipId: id };
  }

  return {
    owner,
    organisationId,
    invite,
    join,
    addProperty: (overrides: Partial<PropertyAnswers> = {}) =>
      owner.call(calls.addProperty, { params, body: { ...HARBOUR_LOFT, ...overrides } }),
    addCleaner: async (cleaner: Partial<Profile> = {}) =>
      join(await backend.signIn({ name: 'Inês Carvalho', role: 'cleaner', ...cleaner })),
    addManager: async (propertyIds: string[], manager: Partial<Profile> = {}) =>
      join(await backend.signIn({ name: 'Miguel Santos', ...manager }), 'manager', propertyIds),
    setRole: (membershipId: string, role: MemberRole, propertyIds: string[] = []) =>
      owner.call(calls.changeMember, { params: { membershipId }, body: { role, propertyIds } }),
    /** Takes membership ids. */
    setCleaners: (propertyId: string, defaultCleanerId: string | null, backupCleanerIds: string[] = []) =>
      owner.call(calls.setPropertyCleaners, {
        params: { propertyId },
        body: { defaultCleanerId, backupCleanerIds },
      }),
  };
}

export type Host = Awaited<ReturnType<typeof aHost>>;
