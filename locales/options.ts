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
