import type { ReactNode } from 'react';

export function CleaningDetailScreen(): ReactNode {
  return null;
}
