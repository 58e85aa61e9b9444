import { START } from '../../support/backend';
import { march } from '../../support/calendars';
import type { Row } from './rows';
import { actions } from './table';
import type { Caller, World } from './world';

/** Somebody who may make a call, and what replaces a part of its first row. */
type Attempt = [
  call: string,
  caller: Caller,
  changes: Pick<Row, 'query' | 'body' | 'refusal'> & { writes?: string[] },
];

/** A list answers, with nothing of what the id names. */
const filter = (query: Row['query']) => ({ query, refusal: 200 });

const withPlace = (
  { ids }: World,
  { propertyId, roomId, cleaningId, supplyId, taskId }: World['here'],
): Attempt[] => {
  const cursor = { afterDay: march(1), afterStart: START, afterId: cleaningId };
  const offers = [{ cleaningId, version: 1 }];
  // The action is noted as received, and changes nothing else.
  const passedOver = (work: object) => ({ body: actions(work), refusal: 200, writes: ['job_actions'] });
  return [
    ['inviteMember', 'manager', { body: { propertyIds: [propertyId] } }],
    ['copyChecklist', 'manager', { body: { fromPropertyId: propertyId } }],
    ['addTask', 'manager', { body: { roomId } }],
    ['editTask', 'manager', { body: { roomId } }],
    ['moveTask', 'manager', { body: { roomId } }],
    ['addLibraryTask', 'manager', { body: { roomId } }],
    ['editCleaning', 'manager', { body: { guests: undefined, removeTaskId: taskId }, refusal: 200 }],
    ['listCandidates', 'manager', { body: { cleaningIds: [ids.cleaningId, cleaningId] } }],
    ['assignCleanings', 'manager', { body: { cleaningIds: [ids.cleaningId, cleaningId] } }],
    ['listProperties', 'manager', filter({ cursor: propertyId })],
    ['listReports', 'manager', filter({ cursor: cleaningId })],
    ['listSchedule', 'manager', filter({ propertyId })],
    ['countScheduleDays', 'manager', filter({ propertyId })],
    ['listUnstaffed', 'manager', filter(cursor)],
    ['listMyJobs', 'cleaner', filter(cursor)],
    ['acceptOffers', 'cleaner', { body: { offers }, refusal: 200 }],
    ['acceptLinkedOffers', 'nobody', { body: { offers } }],
    ['recordJobActions', 'cleaner', passedOver({ type: 'restock', restocks: [{ supplyId, quantity: 1 }] })],
    ['recordJobActions', 'cleaner', passedOver({ type: 'tick', taskId, done: true })],
    // A photo is never turned away for its task, which the organiser may just have deleted.
    ['uploadJobMedia', 'cleaner', { query: { step: 'task', taskId }, refusal: 200, writes: ['media'] }],
  ];
};

const withMember = ({ ids: { organisationId, listingId } }: World, id: string): Attempt[] => [
  ['addProperty', 'owner', { body: { defaultCleanerId: id } }],
  ['setPropertyCleaners', 'owner', { body: { defaultCleanerId: id } }],
  ['setPropertyCleaners', 'owner', { body: { backupCleanerIds: [id] } }],
  ['createCleaning', 'owner', { body: { cleanerId: id } }],
  ['changeCleaner', 'owner', { body: { cleanerId: id } }],
  ['assignCleanings', 'owner', { body: { cleanerId: id } }],
  ['createSeries', 'owner', { body: { cleanerId: id } }],
  ['changeSeries', 'owner', { body: { cleanerId: id } }],
  [
    'importListings',
    'owner',
    { body: { listings: [{ listingId, propertyId: null }], defaultCleanerId: id } },
  ],
  ['deleteAccount', 'owner', { body: { handovers: [{ organisationId, successorId: id }] } }],
];

/** Calls whose body or query names something out of the caller's scope, of another organisation, or removed. */
export function foreignIdsIn(world: World): Attempt[] {
  const { ids, nextDoor, elsewhere, people } = world;
  const { propertyId, listingId } = elsewhere;
  return [
    ...[nextDoor, elsewhere].flatMap((place) => withPlace(world, place)),
    ...[people.otherOwner, people.removedMember].flatMap(({ membershipId }) =>
      withMember(world, membershipId),
    ),
    ['inviteMember', 'owner', { body: { role: 'manager', propertyIds: [propertyId] } }],
    ['changeMember', 'owner', { body: { role: 'manager', propertyIds: [propertyId] } }],
    ['importListings', 'owner', { body: { listings: [{ listingId: ids.listingId, propertyId }] } }],
    ['importListings', 'owner', { body: { listings: [{ listingId, propertyId: ids.propertyId }] } }],
    ['markNoticesRead', 'manager', { refusal: 200 }],
    ['openTeamThread', 'cleaner', { body: { propertyId }, refusal: 200 }],
  ];
}
