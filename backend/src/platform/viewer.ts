import type { Language } from '@/contract/shapes';

import type { MembershipRow } from '../database/schema/teams';

/** One of the viewer's active memberships. */
export interface Member extends Pick<MembershipRow, 'id' | 'organisationId' | 'role'> {
  /** A manager's properties. */
  propertyIds: string[];
}

/** Who is calling. It is read afresh for every request, so lost access is lost at once. */
export interface Viewer {
  userId: string;
  sessionId: string;
  name: string | null;
  phone: string;
  language: Language;
  memberships: Member[];
}

/** The memberships in which the viewer is an owner or a manager. */
export function organiserRolesOf({ memberships }: Viewer): Member[] {
  return memberships.filter(({ role }) => role !== 'cleaner');
}

export type FindViewer = (token: string) => Promise<Viewer | undefined>;
