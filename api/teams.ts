import * as calls from '@/contract/calls';

import { refreshTopics } from './cache';
import { readHook, writeHook } from './query';

/** Screens that follow take the organisation from the list, so the write is not over until the list has it. */
const awaitList = { onSuccess: () => refreshTopics(['organisations']) };

export const useOrganisations = readHook(calls.listOrganisations, { offline: true });
export const useCreateOrganisation = writeHook(calls.createOrganisation, { ...awaitList, inline: true });
export const useRenameOrganisation = writeHook(calls.renameOrganisation, { inline: true });
export const useMembers = readHook(calls.listMembers, { offline: true });
export const useInviteMember = writeHook(calls.inviteMember, { inline: true });
export const useAcceptInvitation = writeHook(calls.acceptInvitation, awaitList);
