import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { type Language, language as languageShape } from '@/contract/shapes';
import { declareLanguage } from '@/device/host';
import en from '@/locales/en';
import { translationOptions, withManyForms } from '@/locales/options';

const LANGUAGE_KEY = 'language';

/** English is always there to fall back on. A browser downloads only the other language that it needs. */
const loaders: Record<Language, () => Promise<{ default: object }>> = {
  en: async () => ({ default: en }),
  fr: () => import('@/locales/fr'),
  es: () => import('@/locales/es'),
  de: () => import('@/locales/de'),
  it: () => import('@/locales/it'),
  pt: () => import('@/locales/pt'),
};

export const i18n = createInstance({
  ...translationOptions,
  lng: 'en',
  resources: { en: { translation: en } },
});
void i18n.use(initReactI18next).init();
i18n.on('languageChanged', declareLanguage);

/** Shows the app in that language, now and on the sign-in screen of later launches. */
export async function showLanguage(language: Language): Promise<void> {
  if (language !== i18n.language) {
    i18n.addResourceBundle(language, 'translation', withManyForms((await loaders[language]()).default));
    await i18n.changeLanguage(language);
  }
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
}

/** The language last used here, or else the first of the phone's that the app speaks. */
export async function deviceLanguage(): Promise<Language> {
  const candidates = [
    await AsyncStorage.getItem(LANGUAGE_KEY),
    ...getLocales().map(({ languageCode }) => languageCode),
  ];
  return candidates.map((code) => languageShape.safeParse(code).data).find(Boolean) ?? 'en';
}
