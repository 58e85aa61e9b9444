import type { ReactNode } from 'react';

export function JobOfferScreen(): ReactNode {
  return null;
}
