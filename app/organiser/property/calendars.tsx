import type { ReactNode } from 'react';

export function PropertyCalendarsScreen(): ReactNode {
  return null;
}
