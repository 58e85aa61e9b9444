import { eq, sql } from 'drizzle-orm';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { isOwner } from '../access/rights';
import { prepared } from '../database/prepared';
import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';
import type { Viewer } from '../platform/viewer';
import type { Whereabouts } from './town-ranking';

const anyPropertyOf = prepared((db) =>
  db
    .select({ lat: properties.lat, lng: properties.lng })
    .from(properties)
    .where(eq(properties.organisationId, sql.placeholder('organisationId')))
    .limit(1)
    .prepare('any_property_position'),
);

/** The country of the viewer's number, and the position of a property that they already have. */
export async function whereaboutsOf(ctx: Context, viewer: Viewer): Promise<Whereabouts> {
  const owned = viewer.memberships.find(isOwner);
  const [position] = owned
    ? await anyPropertyOf(ctx.db).execute({ organisationId: owned.organisationId })
    : [];
  return { position, country: parsePhoneNumberFromString(viewer.phone)?.country };
}
