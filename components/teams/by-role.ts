import type { MemberRole, TeamMember } from '@/contract/teams/shapes';

const ORDER: MemberRole[] = ['cleaner', 'manager', 'owner'];

export function cleanersFirst(members: TeamMember[]): TeamMember[] {
  return ORDER.flatMap((role) => members.filter((member) => member.role === role));
}
