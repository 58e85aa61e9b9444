import type { ReactNode } from 'react';

export function PropertySuppliesScreen(): ReactNode {
  return null;
}
