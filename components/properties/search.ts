import type { Property } from '@/contract/properties/shapes';
import { matchesSearch } from '@/utils/matches-search';

export function searchProperties<Named extends Pick<Property, 'name' | 'clientName' | 'town'>>(
  properties: Named[],
  search: string,
): Named[] {
  return properties.filter(({ name, clientName, town }) => matchesSearch(search, name, clientName, town));
}
