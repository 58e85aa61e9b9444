import type { ReactNode } from 'react';

export function CleanerProfileScreen(): ReactNode {
  return null;
}
