import type { ReactNode } from 'react';

export function PropertyTeamScreen(): ReactNode {
  return null;
}
