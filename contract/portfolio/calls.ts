import { z } from 'zod';

import { defineCall } from '../call';
import { newProperty, propertyCleaners, propertyShape } from '../properties/shapes';
import { id } from '../shapes';
import { invitationInput, teamMemberShape } from '../teams/shapes';

const ofOrganisation = z.object({ organisationId: id });
const ofProperty = z.object({ propertyId: id });

export const addProperty = defineCall({
  method: 'POST',
  path: '/organisations/:organisationId/properties',
  summary: 'Add a property, with a ready checklist and the usual supplies',
  params: ofOrganisation,
  body: newProperty,
  response: propertyShape,
  topics: ['properties', 'billing'],
});

export const setPropertyCleaners = defineCall({
  method: 'PATCH',
  path: '/properties/:propertyId/cleaners',
  summary: 'Set the default cleaner, who is offered the coming cleanings that have nobody, or the backups',
  params: ofProperty,
  body: propertyCleaners.partial(),
  response: propertyShape,
  topics: ['properties', 'team', 'cleanings'],
});

export const inviteMember = defineCall({
  method: 'POST',
  path: '/organisations/:organisationId/invitations',
  summary: 'Invite a cleaner or a manager by phone. The reply is the same for a registered number',
  params: ofOrganisation,
  body: invitationInput,
  response: teamMemberShape,
  topics: ['team', 'properties', 'cleanings'],
});
