import type { ReactNode } from 'react';

export function OfferLinkScreen(): ReactNode {
  return null;
}
