import { z } from 'zod';

import { defineCall } from '../call';
import { ofOrganisation } from '../params';
import { id, nothing } from '../shapes';
import { connectionShape, credentialsForm, importOutcomeShape, listingImport, listingShape } from './shapes';

const ofConnection = z.object({ connectionId: id });

export const listConnections = defineCall({
  method: 'GET',
  path: '/organisations/:organisationId/connections',
  summary: 'List the connected accounts in management software',
  params: ofOrganisation,
  response: z.object({ connections: z.array(connectionShape) }),
  topics: ['calendars'],
});

export const addConnection = defineCall({
  method: 'POST',
  path: '/organisations/:organisationId/connections',
  summary: 'Connect an account and read its listings. A key that gives none is refused',
  slow: true,
  params: ofOrganisation,
  body: credentialsForm,
  response: z.object({ id }),
  topics: ['calendars'],
});

export const getConnection = defineCall({
  method: 'GET',
  path: '/connections/:connectionId',
  summary: 'Read an account’s listings, each with its property or a suggested one',
  params: ofConnection,
  response: connectionShape.extend({ listings: z.array(listingShape) }),
  topics: ['calendars', 'properties'],
});

export const syncConnection = defineCall({
  method: 'POST',
  path: '/connections/:connectionId/sync',
  summary: 'Have an account’s listings and bookings read again, in the background',
  slow: true,
  params: ofConnection,
  response: nothing,
  topics: ['calendars'],
});

export const importListings = defineCall({
  method: 'POST',
  path: '/connections/:connectionId/imports',
  summary: 'Link listings to properties, or create properties from them. Their bookings follow',
  slow: true,
  params: ofConnection,
  body: listingImport,
  response: importOutcomeShape,
  topics: ['calendars', 'properties', 'organisations'],
});

export const replaceConnectionKey = defineCall({
  method: 'PUT',
  path: '/connections/:connectionId/key',
  summary: 'Replace an account’s key with another of the same account',
  slow: true,
  params: ofConnection,
  body: credentialsForm,
  response: nothing,
  topics: ['calendars'],
});

export const previewConnectionRemoval = defineCall({
  method: 'GET',
  path: '/connections/:connectionId/removal',
  summary: 'Count the cleanings that disconnecting an account would cancel',
  params: ofConnection,
  response: z.object({ cancelled: z.int() }),
  topics: [],
});

export const removeConnection = defineCall({
  method: 'DELETE',
  path: '/connections/:connectionId',
  summary: 'Disconnect an account, and cancel the future cleanings that only it supports',
  slow: true,
  params: ofConnection,
  response: z.object({ cancelled: z.int() }),
  topics: ['calendars', 'cleanings', 'properties'],
});
