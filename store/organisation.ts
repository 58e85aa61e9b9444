import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { refreshTopics } from '@/api/cache';
import { send } from '@/api/client';
import { useOrganisations } from '@/api/teams';
import * as calls from '@/contract/teams/calls';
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

/** The organisation that the user last chose, or else the likeliest of those that they run. */
export function useChosenOrganisation(): ChosenOrganisation {
  const chosenId = useSession((session) => session.organisationId);
  const query = useOrganisations();
  const choices = query.data?.organisations.filter(({ role }) => role !== 'cleaner') ?? [];
  const organisation =
    choices.find(({ id }) => id === chosenId) ??
    choices.find(({ propertyCount }) => propertyCount > 0) ??
    choices[0];
  return { organisation, choices, query };
}

/** The organisation that the organiser's tabs show. Somebody who runs none gets their own without being asked. */
export function useOrganisation(): ChosenOrganisation {
  const chosen = useChosenOrganisation();
  const runsNone = chosen.query.data !== undefined && !chosen.organisation;
  // As a query, the call is made once however many screens ask, and has a retry like any read.
  const start = useQuery({
    queryKey: ['own organisation'],
    queryFn: startOwn,
    enabled: runsNone,
    staleTime: 0,
  });
  return runsNone ? { ...chosen, query: start } : chosen;
}
