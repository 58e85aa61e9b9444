import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/contract/shapes';

import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import it from './it';
import { translationOptions, withManyForms } from './options';
import pt from './pt';

export const translations = { en, fr, es, de, it, pt };

const i18n = createInstance({
  ...translationOptions,
  resources: Object.fromEntries(
    Object.entries(translations).map(([language, translation]) => [
      language,
      { translation: withManyForms(translation) },
    ]),
  ),
});
void i18n.init();

/** For the backend, which writes to readers of every language. The app loads only its user's. */
export function translatorFor(language: Language): TFunction {
  return i18n.getFixedT(language);
}
