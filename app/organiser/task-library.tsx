import type { ReactNode } from 'react';

export function TaskLibraryScreen(): ReactNode {
  return null;
}
