// The one place that decides who may do what. Each `require…` returns the membership that gives the right.

import { and, type Column, eq, inArray, type SQL } from 'drizzle-orm';

import { Refusal } from '../platform/refusal';
import type { Member, Viewer } from '../platform/viewer';

/** A property, or anything that belongs to one. */
interface AtProperty {
  organisationId: string;
  propertyId: string;
}

interface Assigned extends AtProperty {
  cleanerId: string | null;
}

function granted(member: Member | undefined): Member {
  if (!member) throw new Refusal(403, 'server.forbidden');
  return member;
}

function membershipIn(
  viewer: Viewer,
  organisationId: string,
  qualifies: (member: Member) => boolean,
): Member | undefined {
  return viewer.memberships.find((member) => member.organisationId === organisationId && qualifies(member));
}

export function requireMember(viewer: Viewer, organisationId: string): Member {
  return granted(membershipIn(viewer, organisationId, () => true));
}

/** Entry codes, feed links, billing, adding properties and making managers are for owners alone. */
export function requireOwner(viewer: Viewer, organisationId: string): Member {
  return granted(membershipIn(viewer, organisationId, ({ role }) => role === 'owner'));
}

/** An owner, or a manager of any part. Narrow what they are then shown with `withinScope`. */
export function requireOrganiser(viewer: Viewer, organisationId: string): Member {
  return granted(membershipIn(viewer, organisationId, ({ role }) => role !== 'cleaner'));
}

export function organiserOf(viewer: Viewer, { organisationId, propertyId }: AtProperty): Member | undefined {
  return membershipIn(
    viewer,
    organisationId,
    ({ role, propertyIds }) => role === 'owner' || (role === 'manager' && propertyIds.includes(propertyId)),
  );
}

export function requireOrganiserOf(viewer: Viewer, place: AtProperty): Member {
  return granted(organiserOf(viewer, place));
}

/** Whoever has a job is its cleaner, whatever their role. */
export function cleanerOf(viewer: Viewer, { cleanerId }: Assigned): Member | undefined {
  return viewer.memberships.find(({ id }) => id === cleanerId);
}

export function requireCleanerOf(viewer: Viewer, cleaning: Assigned): Member {
  return granted(cleanerOf(viewer, cleaning));
}

/** Who may see a cleaning and its evidence. */
export function requireOrganiserOrCleanerOf(viewer: Viewer, cleaning: Assigned): Member {
  return granted(organiserOf(viewer, cleaning) ?? cleanerOf(viewer, cleaning));
}

/** The rows that an organiser may list, given a table's organisation and property columns. */
export function withinScope(organiser: Member, columns: Record<keyof AtProperty, Column>): SQL | undefined {
  return and(
    eq(columns.organisationId, organiser.organisationId),
    organiser.role === 'owner' ? undefined : inArray(columns.propertyId, organiser.propertyIds),
  );
}

/** A job gives its cleaner the entry code on its own day at the property, unless it is cancelled. */
export function requireDoorAccess(
  viewer: Viewer,
  job: Assigned & { status: string; day: string },
  today: string,
): Member {
  const cleaner = requireCleanerOf(viewer, job);
  if (job.status === 'cancelled') throw new Refusal(403, 'entryCodes.cancelled');
  if (job.day !== today) throw new Refusal(403, 'entryCodes.notToday');
  return cleaner;
}
