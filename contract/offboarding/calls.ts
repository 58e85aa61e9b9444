import { z } from 'zod';

import { defineCall } from '../call';
import { ofMembership, ofOrganisation } from '../params';
import { id, nothing } from '../shapes';
import { organisationShape, teamMemberShape } from '../teams/shapes';

const topics = ['organisations', 'team', 'properties', 'cleanings', 'chat'] as const;

export const removeMember = defineCall({
  method: 'DELETE',
  path: '/members/:membershipId',
  summary: 'Remove a member or withdraw an invitation. Their jobs that have not started need a cleaner again',
  params: ofMembership,
  response: nothing,
  topics,
});

export const declineInvitation = defineCall({
  method: 'POST',
  path: '/invitations/:membershipId/decline',
  summary: 'Turn down an invitation to the caller’s number',
  params: ofMembership,
  response: nothing,
  topics: ['organisations'],
});

export const leaveOrganisation = defineCall({
  method: 'POST',
  path: '/organisations/:organisationId/leave',
  summary: 'Leave an organisation. Its last owner cannot',
  params: ofOrganisation,
  response: nothing,
  topics,
});

export const closeOrganisation = defineCall({
  method: 'DELETE',
  path: '/organisations/:organisationId',
  summary: 'As its last owner, delete an organisation with its properties, cleanings, reports and media',
  slow: true,
  params: ofOrganisation,
  response: nothing,
  topics,
});

export const listHandovers = defineCall({
  method: 'GET',
  path: '/account/handovers',
  summary: 'List the organisations that the caller must hand over or close before deleting their account',
  response: z.object({
    organisations: z.array(
      organisationShape
        .pick({ id: true, name: true })
        .extend({ successors: z.array(teamMemberShape.pick({ id: true, name: true, role: true })) }),
    ),
  }),
  topics: ['organisations', 'team', 'properties'],
});

export const deleteAccount = defineCall({
  method: 'POST',
  path: '/account/deletion',
  summary: 'Delete the caller’s profile, photo and memberships. Reports stay, by a "former member"',
  slow: true,
  body: z.object({
    /** For each organisation of `listHandovers`, the member who takes it over. Null closes it. */
    handovers: z
      .array(z.object({ organisationId: id, successorId: id.nullable() }))
      .max(200)
      .default([]),
  }),
  response: nothing,
  topics: ['organisations'],
});
