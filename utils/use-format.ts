import { useTranslation } from 'react-i18next';

import { type Language, language } from '@/contract/shapes';
import { type Formatter, formatterFor } from '@/locales/format';

/** The language that the app is shown in. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return language.options.find((option) => option === i18n.language) ?? 'en';
}

export function useFormat(): Formatter {
  return formatterFor(useLanguage());
}
