import { found } from '@/backend/src/platform/refusal';
import * as calls from '@/contract/calls';
import { commandFor } from '@/contract/cleanings/answers';
import type { TeamMember } from '@/contract/teams/shapes';

import type { AddRoute } from './route';
import { viewOf } from './views';
import { type World, ZONE } from './world';

function teamOf({ users }: World): TeamMember[] {
  return [...users.values()].map(({ id, name, phone, role }) => ({
    id,
    phone,
    name: name ?? phone,
    role: role === 'cleaner' ? role : 'owner',
    status: 'active',
    completedCount: 0,
    propertyIds: [],
  }));
}

export function addOfferRoutes(on: AddRoute, world: World): void {
  on(calls.getJobOffer, ({ user, params }) => viewOf(world, world.jobOf(user, params.cleaningId)));

  on(calls.markOfferSeen, ({ user, params }) => {
    world.apply({ type: 'see', ...params }, user.id);
    return {};
  });

  on(calls.answerOffer, ({ user, params, body }) => {
    world.apply({ ...commandFor(body, params.cleaningId, ZONE), version: body.version }, user.id);
    return {};
  });

  on(calls.acceptOffers, ({ user, body: { offers } }) => {
    for (const offer of offers) world.apply({ type: 'accept', ...offer }, user.id);
    return { done: offers.length, skipped: 0 };
  });

  on(calls.getCleaning, ({ user, params }) => ({
    ...viewOf(world, found(world.cleanings.get(params.cleaningId))),
    readerId: user.id,
  }));
  on(calls.decideProposal, ({ user, params, body }) =>
    viewOf(world, world.apply({ type: body.decision, ...params, ...body }, user.id)),
  );
  on(calls.changeCleaner, ({ user, params, body }) =>
    viewOf(world, world.apply({ type: 'assign', ...params, ...body }, user.id)),
  );

  on(calls.listMembers, () => ({ members: teamOf(world) }));
  on(calls.listCandidates, ({ user }) =>
    teamOf(world).map((member) => ({
      ...member,
      isReader: member.id === user.id,
      place: null,
      declined: false,
      daysOff: [],
      busy: [],
    })),
  );
}
