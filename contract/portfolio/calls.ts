import { defineCall } from '../call';
import { ofOrganisation, ofProperty } from '../params';
import { newProperty, propertyCleaners, propertyDetails, propertyShape } from '../properties/shapes';
import { nothing } from '../shapes';
import { invitationInput, teamMemberShape } from '../teams/shapes';

export const addProperty = defineCall({
  method: 'POST',
  path: '/organisations/:organisationId/properties',
  summary: 'Add a property, with a ready checklist and the usual supplies',
  params: ofOrganisation,
  body: newProperty,
  response: propertyShape,
  topics: ['properties', 'billing'],
});

export const editProperty = defineCall({
  method: 'PATCH',
  path: '/properties/:propertyId',
  summary: 'Change a property. Its coming cleanings follow. A manager can change the notes and the duration',
  params: ofProperty,
  body: propertyDetails.partial(),
  response: propertyShape,
  topics: ['properties', 'cleanings', 'calendars', 'reports'],
});

export const duplicateProperty = defineCall({
  method: 'POST',
  path: '/properties/:propertyId/duplicate',
  summary:
    'Copy a property’s details, cleaners, checklist and supply list, without its calendars or entry code',
  params: ofProperty,
  body: propertyDetails.pick({ name: true }),
  response: propertyShape,
  topics: ['properties', 'billing'],
});

export const archiveProperty = defineCall({
  method: 'POST',
  path: '/properties/:propertyId/archive',
  summary: 'Cancel a property’s coming cleanings and stop reading its calendars. Its reports stay',
  params: ofProperty,
  response: nothing,
  topics: ['properties', 'cleanings', 'calendars', 'supplies', 'billing'],
});

export const restoreProperty = defineCall({
  ...archiveProperty,
  path: '/properties/:propertyId/restore',
  summary: 'Bring an archived property back, with the cleanings of its calendars and series',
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
