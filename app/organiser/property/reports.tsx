import type { ReactNode } from 'react';

export function PropertyReportsScreen(): ReactNode {
  return null;
}
