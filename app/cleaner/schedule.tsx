import type { ReactNode } from 'react';

export function MyScheduleScreen(): ReactNode {
  return null;
}
