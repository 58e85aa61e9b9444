import type { InitOptions } from 'i18next';

import type en from './en';

export type Translations = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

/** How the app and the backend both set up i18next. */
export const translationOptions: InitOptions = {
  fallbackLng: 'en',
  initAsync: false,
  // Sentences are plain text. Whoever puts one into HTML escapes it whole.
  interpolation: { escapeValue: false },
};

/**
 * French, Spanish, Italian and Portuguese have a plural form `many`, for whole millions. Without one
 * i18next would answer in English, so their `other` form stands in.
 */
export function withManyForms(texts: object): object {
  return Object.fromEntries(
    Object.entries(texts).flatMap(([key, value]: [string, string | object]) => {
      const keys = key.endsWith('_other') ? [key, key.replace(/other$/, 'many')] : [key];
      return keys.map((name) => [name, typeof value === 'string' ? value : withManyForms(value)]);
    }),
  );
}
