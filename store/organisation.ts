import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { refreshTopics } from '@/api/cache';
import { send } from '@/api/client';
import { useOrganisations } from '@/api/teams';
import * as calls from '@/contract/calls';
import type { Organisation } from '@/contract/teams/shapes';

import { useSession } from './session';

interface ChosenOrganisation {
  /** Undefined while `query` loads or has failed. */
  organisation: Organisation | undefined;
  /** All those that the user owns or manages. */
  choices: Organisation[];
  query: UseQueryResult;
}

async function startOwn(): Promise<Organisation> {
  const own = await send(calls.createOrganisation, { body: {} });
  await refreshTopics(['organisations']);
  return own;
}

/** The organisation that the organiser's tabs show. Somebody who runs none gets their own without being asked. */
export function useOrganisation(): ChosenOrganisation {
  const chosenId = useSession((session) => session.organisationId);
  const list = useOrganisations();
  const choices = list.data?.organisations.filter(({ role }) => role !== 'cleaner') ?? [];
  const runsNone = list.data !== undefined && choices.length === 0;
  // As a query, the call is made once however many screens ask, and has a retry like any read.
  const start = useQuery({
    queryKey: ['own organisation'],
    queryFn: startOwn,
    enabled: runsNone,
    staleTime: 0,
  });

  return {
    organisation:
      choices.find(({ id }) => id === chosenId) ??
      choices.find(({ propertyCount }) => propertyCount > 0) ??
      choices[0],
    choices,
    query: runsNone ? start : list,
  };
}
