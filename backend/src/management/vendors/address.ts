import type { ListingDetails } from '../../database/schema/management';
import { isCountryName } from '../../places/countries';
import { keyOf } from '../../places/keys';

const POSTCODE_OR_STATE = /\S*\d\S*|(?<!\S)[A-Z]{2}(?!\S)/g;

/** Splits an address on one line, such as "3 Quai Bleu, 44000 Nantes, France". */
export function splitAddress(line = '', countryCode = ''): Pick<ListingDetails, 'street' | 'town'> {
  const parts = line.split(',').map((part) => part.trim());
  const names = parts.map((part) => part.replace(POSTCODE_OR_STATE, '').trim());
  const endsInCountry =
    /^[A-Z]{2}$/.test(countryCode) && isCountryName(keyOf(names.at(-1) ?? ''), countryCode);
  const townAt = (endsInCountry ? names.slice(0, -1) : names).findLastIndex(Boolean);
  return townAt > 0 ? { street: parts.slice(0, townAt).join(', '), town: names[townAt] } : { street: line };
}
