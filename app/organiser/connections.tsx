import type { ReactNode } from 'react';

export function ConnectionsScreen(): ReactNode {
  return null;
}
