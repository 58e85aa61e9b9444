import type { ReactNode } from 'react';

export function PropertyChecklistScreen(): ReactNode {
  return null;
}
