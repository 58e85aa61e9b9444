import { MAX_DURATION, type PropertyDetails, type PropertyKind } from './shapes';

/** Minutes for the shared rooms and for each other room. A rental's beds are stripped and made every time. */
const MINUTES: Record<PropertyKind, { shared: number; bedroom: number; bathroom: number }> = {
  rental: { shared: 60, bedroom: 30, bathroom: 30 },
  home: { shared: 60, bedroom: 15, bathroom: 30 },
  office: { shared: 45, bedroom: 15, bathroom: 15 },
};

/** How long one person usually needs, in minutes. */
export function usualDuration(size: Pick<PropertyDetails, 'kind' | 'bedrooms' | 'bathrooms'>): number {
  const { shared, bedroom, bathroom } = MINUTES[size.kind];
  return Math.min(MAX_DURATION, shared + size.bedrooms * bedroom + size.bathrooms * bathroom);
}

export const GUESTS_A_BEDROOM = 2;

export function usualGuests(bedrooms: number): number {
  return Math.max(1, bedrooms) * GUESTS_A_BEDROOM;
}
