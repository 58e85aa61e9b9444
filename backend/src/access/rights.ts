// This folder alone decides who may do what. Each `require…` returns the membership that gives the right.

import type { CleaningStatus } from '@/contract/cleanings/state';
import { managersDetails, type PropertyDetails } from '@/contract/properties/shapes';

import type { PropertyRow } from '../database/schema/properties';
import { Refusal } from '../platform/refusal';
import type { Member, Viewer } from '../platform/viewer';

/** A property, or anything that belongs to one. */
export interface AtProperty {
  organisationId: string;
  propertyId: string;
}

interface Assigned extends AtProperty {
  cleanerId: string | null;
}

export function forbidden(): Refusal {
  return new Refusal(403, 'server.forbidden');
}

function granted(member: Member | undefined): Member {
  if (!member) throw forbidden();
  return member;
}

function membershipIn(
  viewer: Viewer,
  organisationId: string,
  qualifies: (member: Member) => boolean,
): Member | undefined {
  return viewer.memberships.find((member) => member.organisationId === organisationId && qualifies(member));
}

export function membershipIdsOf({ memberships }: Viewer): string[] {
  return memberships.map(({ id }) => id);
}

export function isOwner({ role }: Member): boolean {
  return role === 'owner';
}

export function requireMember(viewer: Viewer, organisationId: string): Member {
  return granted(membershipIn(viewer, organisationId, () => true));
}

/** Entry codes, feed links, billing, adding properties and making managers are for owners alone. */
export function requireOwner(viewer: Viewer, organisationId: string): Member {
  return granted(membershipIn(viewer, organisationId, isOwner));
}

/** An owner, or a manager of any part. Narrow what they are then shown with `withinScope`. */
export function requireOrganiser(viewer: Viewer, organisationId: string): Member {
  return granted(membershipIn(viewer, organisationId, ({ role }) => role !== 'cleaner'));
}

export function requireOrganiserOf(viewer: Viewer, { organisationId, propertyId }: AtProperty): Member {
  return granted(
    membershipIn(
      viewer,
      organisationId,
      ({ role, propertyIds }) => role === 'owner' || (role === 'manager' && propertyIds.includes(propertyId)),
    ),
  );
}

export function requireOrganiserAt(viewer: Viewer, { id, organisationId }: PropertyRow): Member {
  return requireOrganiserOf(viewer, { organisationId, propertyId: id });
}

/** A manager changes only some of a property's details. */
export function requireEditorOf(
  viewer: Viewer,
  property: PropertyRow,
  changes: Partial<PropertyDetails>,
): Member {
  const forManagers = Object.keys(changes).every((detail) => detail in managersDetails.shape);
  return forManagers ? requireOrganiserAt(viewer, property) : requireOwner(viewer, property.organisationId);
}

/** Whoever has a job is its cleaner, whatever their role. */
export function cleanerOf(viewer: Viewer, { cleanerId }: Assigned): Member | undefined {
  return viewer.memberships.find(({ id }) => id === cleanerId);
}

export function requireCleanerOf(viewer: Viewer, cleaning: Assigned): Member {
  return granted(cleanerOf(viewer, cleaning));
}

/** A job gives its cleaner the entry code on its own day at the property, unless it is cancelled. */
export function requireDoorAccess(
  viewer: Viewer,
  job: Assigned & { status: CleaningStatus; day: string },
  today: string,
): Member {
  const cleaner = requireCleanerOf(viewer, job);
  if (job.status === 'cancelled') throw new Refusal(403, 'entryCodes.cancelled');
  if (job.day !== today) throw new Refusal(403, 'entryCodes.notToday');
  return cleaner;
}

/** Any organiser invites cleaners, and only an owner invites managers. */
export function requireInviter(viewer: Viewer, organisationId: string, role: Member['role']): Member {
  return (role === 'cleaner' ? requireOrganiser : requireOwner)(viewer, organisationId);
}
