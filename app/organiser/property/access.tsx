import type { ReactNode } from 'react';

export function PropertyAccessScreen(): ReactNode {
  return null;
}
