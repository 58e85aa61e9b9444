import type { ReactNode } from 'react';

export function AddPropertyScreen(): ReactNode {
  return null;
}
