import { and, eq, sql } from 'drizzle-orm';

import { distinct } from '@/contract/lists';

import { isAnyOf, prepared } from '../database/prepared';
import { managerScopes, properties } from '../database/schema/properties';
import { memberships, organisations } from '../database/schema/teams';
import type { Context } from '../platform/context';
import type { NoticeDraft } from './draft';
import { findPeople } from './people';

/** Where something happened: at a property, or in an organisation as a whole. */
interface Origin {
  organisationId: string;
  organisationName: string;
  propertyName?: string;
  timeZone?: string;
}

interface Organiser {
  organisationId: string;
  userId: string | null;
  /** A manager has a row for each of their properties, and an owner a single one without. */
  propertyId: string | null;
}

export interface Addressed {
  draft: NoticeDraft;
  origin: Origin | undefined;
  personName: string | null;
  readerIds: string[];
}

const organisationColumns = { organisationId: organisations.id, organisationName: organisations.name };

const propertyOrigins = prepared((db) =>
  db
    .select({
      id: properties.id,
      propertyName: properties.name,
      timeZone: properties.timeZone,
      ...organisationColumns,
    })
    .from(properties)
    .innerJoin(organisations, eq(organisations.id, properties.organisationId))
    .where(isAnyOf(properties.id, sql.placeholder('ids')))
    .prepare('notice_property_origins'),
);

async function findOrigins(ctx: Context, drafts: NoticeDraft[]): Promise<Map<string | undefined, Origin>> {
  const ids = distinct(drafts.map(({ propertyId }) => propertyId));
  const organisationIds = distinct(drafts.map((draft) => (draft.propertyId ? null : draft.organisationId)));
  const atProperties = ids.length > 0 ? await propertyOrigins(ctx.db).execute({ ids }) : [];
  const elsewhere =
    organisationIds.length > 0
      ? await ctx.db
          .select({ id: organisations.id, ...organisationColumns })
          .from(organisations)
          .where(isAnyOf(organisations.id, organisationIds))
      : [];
  return new Map([...atProperties, ...elsewhere].map((origin) => [origin.id, origin]));
}

const organisersQuery = prepared((db) =>
  db
    .select({
      organisationId: memberships.organisationId,
      userId: memberships.userId,
      propertyId: managerScopes.propertyId,
    })
    .from(memberships)
    .leftJoin(
      managerScopes,
      and(eq(managerScopes.membershipId, memberships.id), sql`${memberships.role} = 'manager'`),
    )
    .where(
      sql`${memberships.organisationId} = any(${sql.placeholder('organisationIds')})
        and ${memberships.status} = 'active'
        and (${memberships.role} = 'owner' or ${managerScopes.propertyId} = any(${sql.placeholder('propertyIds')}))`,
    )
    .prepare('notice_organisers'),
);

function addresseeOf({ to }: NoticeDraft): string | undefined {
  if (typeof to === 'string') return undefined;
  return 'userId' in to ? to.userId : to.membershipId;
}

function hears(organiser: Organiser, draft: NoticeDraft, origin: Origin | undefined): boolean {
  if (organiser.organisationId !== origin?.organisationId) return false;
  return (
    organiser.propertyId === null || (draft.to === 'organisers' && organiser.propertyId === draft.propertyId)
  );
}

/** Finds each draft's readers and the names that it needs, in the same few statements for any number. */
export async function address(ctx: Context, drafts: NoticeDraft[]): Promise<Addressed[]> {
  const origins = await findOrigins(ctx, drafts);
  const originOf = (draft: NoticeDraft): Origin | undefined =>
    origins.get(draft.propertyId ?? draft.organisationId);
  const people = await findPeople(
    ctx,
    drafts.flatMap((draft) => [addresseeOf(draft), draft.actorId, draft.personId]),
  );
  const toOrganisers = drafts.filter(({ to }) => typeof to === 'string');
  const organisers =
    toOrganisers.length > 0
      ? await organisersQuery(ctx.db).execute({
          organisationIds: distinct(toOrganisers.map((draft) => originOf(draft)?.organisationId)),
          propertyIds: distinct(toOrganisers.map(({ propertyId }) => propertyId)),
        })
      : [];

  return drafts.map((draft) => {
    const origin = originOf(draft);
    const readers =
      typeof draft.to === 'string'
        ? organisers.filter((organiser) => hears(organiser, draft, origin))
        : [people.get(addresseeOf(draft))].filter((person) => person?.reachable);
    const actor = people.get(draft.actorId);
    return {
      draft,
      origin,
      personName: people.get(draft.personId ?? draft.actorId)?.name ?? null,
      readerIds: distinct(readers.map((reader) => reader?.userId)).filter((id) => id !== actor?.userId),
    };
  });
}
