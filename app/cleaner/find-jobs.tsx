import type { ReactNode } from 'react';

export function FindJobsScreen(): ReactNode {
  return null;
}
