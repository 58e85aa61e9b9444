import { z } from 'zod';

import { defineCall } from '../call';
import { ofMembership, ofOrganisation } from '../params';
import { nothing } from '../shapes';
import { memberDetailShape } from './member-detail';
import {
  invitationShape,
  managedPropertyIds,
  memberRole,
  organisationName,
  organisationShape,
  teamMemberShape,
} from './shapes';

export const listOrganisations = defineCall({
  method: 'GET',
  path: '/organisations',
  summary: 'List the caller’s organisations, and the invitations that wait for their answer',
  response: z.object({ organisations: z.array(organisationShape), invitations: z.array(invitationShape) }),
  topics: ['organisations', 'properties'],
});

export const createOrganisation = defineCall({
  method: 'POST',
  path: '/organisations',
  summary: 'Start the caller’s own organisation, by default under their name. A repeat returns the same one',
  body: z.object({ name: organisationName.optional() }),
  response: organisationShape,
  topics: ['organisations'],
});

export const renameOrganisation = defineCall({
  method: 'PATCH',
  path: '/organisations/:organisationId',
  summary: 'Change the name that cleaners see on offers',
  params: ofOrganisation,
  body: z.object({ name: organisationName }),
  response: nothing,
  topics: ['organisations'],
});

export const listMembers = defineCall({
  method: 'GET',
  path: '/organisations/:organisationId/members',
  summary: 'List the team, with those who are invited and have not joined',
  params: ofOrganisation,
  response: z.object({ members: z.array(teamMemberShape) }),
  topics: ['team'],
});

export const getMember = defineCall({
  method: 'GET',
  path: '/members/:membershipId',
  summary: 'Read a member with their coming jobs and their work by month, at the caller’s properties',
  params: ofMembership,
  response: memberDetailShape,
  topics: ['team', 'cleanings'],
});

export const changeMember = defineCall({
  method: 'PUT',
  path: '/members/:membershipId/role',
  summary: 'Make another member an owner, a cleaner, or the manager of the given properties',
  params: ofMembership,
  body: z.object({ role: memberRole, propertyIds: managedPropertyIds.default([]) }),
  response: nothing,
  topics: ['team', 'organisations'],
});

export const resendInvitation = defineCall({
  method: 'POST',
  path: '/invitations/:membershipId/resend',
  summary: 'Send an invitation again',
  params: ofMembership,
  response: nothing,
  topics: ['team'],
});

export const acceptInvitation = defineCall({
  method: 'POST',
  path: '/invitations/:membershipId/accept',
  summary: 'Join the team that invited the caller’s number',
  params: ofMembership,
  response: organisationShape,
  topics: ['organisations', 'team', 'properties', 'cleanings'],
});
