import type { ReactNode } from 'react';

export function AddCalendarScreen(): ReactNode {
  return null;
}
