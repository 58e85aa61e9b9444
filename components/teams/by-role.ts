import type { MemberRole, TeamMember } from '@/contract/teams/shapes';

/** From this many on, a list of people or properties gets a search field. */
export const WORTH_SEARCHING = 7;

const ORDER: MemberRole[] = ['cleaner', 'manager', 'owner'];

export function cleanersFirst(members: TeamMember[]): TeamMember[] {
  return ORDER.flatMap((role) => members.filter((member) => member.role === role));
}
