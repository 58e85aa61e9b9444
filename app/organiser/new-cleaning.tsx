import type { ReactNode } from 'react';

export function NewCleaningScreen(): ReactNode {
  return null;
}
