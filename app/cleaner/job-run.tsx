import type { ReactNode } from 'react';

export function JobRunScreen(): ReactNode {
  return null;
}
