import type { CallInput } from '@/contract/call';
import * as calls from '@/contract/calls';
import type { Property } from '@/contract/properties/shapes';

import type { Person, Profile } from '../api-client';
import { SAMPLE_PEOPLE } from './people';
import type { Stage } from './stage';

export type TeamMember = Person & { membershipId: string };

/** Tagus Stays, a small management company in Lisbon, on its stage. */
export interface Company
  extends
    Stage,
    Record<'owner' | 'manager' | 'ines' | 'marek', TeamMember>,
    Record<keyof typeof PLACES, Property> {
  organisationId: string;
}

type Answers = CallInput<typeof calls.addProperty>['body'];

const FLAT = {
  town: 'Lisbon',
  positionExact: true,
  bedrooms: 1,
  bathrooms: 1,
  maxGuests: 2,
  petsAllowed: false,
};

const PLACES = {
  harbourLoft: {
    ...FLAT,
    name: 'Harbour Loft',
    street: '12 Rua do Alecrim',
    lat: 38.7077,
    lng: -9.1435,
    bedrooms: 2,
    maxGuests: 4,
    petsAllowed: true,
    durationMin: 150,
    cleanerNotes: 'Third floor, no lift. Linen is in the hall cupboard.',
  },
  oldTownFlat: {
    ...FLAT,
    name: 'Old Town Flat',
    street: '31 Rua dos Remédios',
    lat: 38.7119,
    lng: -9.1271,
    checkoutTime: '10:00',
    durationMin: 120,
  },
  gardenStudio: {
    ...FLAT,
    name: 'Garden Studio',
    street: '5 Rua da Estrela',
    lat: 38.7151,
    lng: -9.1612,
    bedrooms: 0,
    clientName: 'The Almeidas',
  },
  pineCottage: {
    ...FLAT,
    name: 'Pine Cottage',
    street: '8 Rua dos Pinheiros',
    town: 'Sintra',
    lat: 38.8003,
    lng: -9.3791,
    bedrooms: 3,
    bathrooms: 2,
    maxGuests: 6,
    petsAllowed: true,
    checkoutTime: '10:00',
    durationMin: 180,
  },
} satisfies Record<string, Answers>;

export async function foundCompany(stage: Stage): Promise<Company> {
  const owner = await stage.backend.signIn(SAMPLE_PEOPLE.owner);
  const { id: organisationId, membershipId } = await owner.call(calls.createOrganisation, {
    body: { name: 'Tagus Stays' },
  });
  const params = { organisationId };

  async function hire(profile: Profile, managing: Property[] = []): Promise<TeamMember> {
    const role = managing.length > 0 ? 'manager' : 'cleaner';
    const propertyIds = managing.map(({ id }) => id);
    const { id } = await owner.call(calls.inviteMember, {
      params,
      body: { phone: profile.phone, role, propertyIds },
    });
    return { ...(await stage.backend.signIn(profile)), membershipId: id };
  }

  async function add(body: Answers, code: string, cleaners: TeamMember[]): Promise<Property> {
    const { id: propertyId } = await owner.call(calls.addProperty, { params, body });
    const [defaultCleanerId = null, ...backupCleanerIds] = cleaners.map((cleaner) => cleaner.membershipId);
    await owner.call(calls.setPropertyCleaners, {
      params: { propertyId },
      body: { defaultCleanerId, backupCleanerIds },
    });
    await owner.call(calls.setEntryCode, { params: { propertyId }, body: { code } });
    return owner.call(calls.getProperty, { params: { propertyId } });
  }

  const [ines, marek] = [await hire(SAMPLE_PEOPLE.ines), await hire(SAMPLE_PEOPLE.marek)];
  const places = {
    harbourLoft: await add(PLACES.harbourLoft, '4817', [ines, marek]),
    oldTownFlat: await add(PLACES.oldTownFlat, '2093', [marek, ines]),
    gardenStudio: await add(PLACES.gardenStudio, 'Gate 15A, key box 7742', [ines]),
    pineCottage: await add(PLACES.pineCottage, '6650', []),
  };
  const manager = await hire(SAMPLE_PEOPLE.manager, [places.harbourLoft, places.oldTownFlat]);
  return { ...stage, ...places, organisationId, owner: { ...owner, membershipId }, manager, ines, marek };
}
