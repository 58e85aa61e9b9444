import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import pt from 'i18n-iso-countries/langs/pt.json';

import type { Language } from '@/contract/shapes';

// Hermes has no Intl.DisplayNames.
const NAMES: Record<Language, { countries: Record<string, string | string[]> }> = { en, fr, es, de, it, pt };

/** These have a calling code, but no place in ISO 3166. */
const ISLANDS: Record<string, string> = { AC: 'Ascension', TA: 'Tristan da Cunha' };

/** The name of the country with this ISO 3166 code. */
export function countryName(code: string, language: Language): string {
  return [NAMES[language].countries[code]].flat()[0] ?? ISLANDS[code] ?? code;
}
