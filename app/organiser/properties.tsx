import type { ReactNode } from 'react';

export function PropertiesScreen(): ReactNode {
  return null;
}
