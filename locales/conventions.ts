import type { Locale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { pt } from 'date-fns/locale/pt';

import type { Language } from '@/contract/shapes';

export interface Conventions {
  /** For Intl and the phone's pickers. */
  tag: string;
  dates: Locale;
  /** date-fns patterns. */
  patterns: Record<'shortDay' | 'day' | 'longDay' | 'dayMonth' | 'date' | 'monthYear', string>;
  words: Record<'yesterday' | 'today' | 'tomorrow' | 'justNow' | 'and' | 'hours' | 'minutes', string>;
}

const plain = {
  shortDay: 'EEE d',
  day: 'EEE d MMMM',
  longDay: 'EEEE d MMMM',
  dayMonth: 'd MMM',
  date: 'd MMMM y',
  monthYear: 'LLLL y',
};

const iberian = {
  ...plain,
  day: "EEE d 'de' MMMM",
  longDay: "EEEE, d 'de' MMMM",
  date: "d 'de' MMMM 'de' y",
  monthYear: "LLLL 'de' y",
};

const german = {
  ...plain,
  shortDay: 'EEE d.',
  day: 'EEE d. MMMM',
  longDay: 'EEEE, d. MMMM',
  dayMonth: 'd. MMM',
  date: 'd. MMMM y',
};

const units = { hours: 'h', minutes: 'min' };

/** How each language writes dates, lengths of time and lists. */
export const CONVENTIONS: Record<Language, Conventions> = {
  en: {
    tag: 'en-GB',
    dates: enGB,
    patterns: plain,
    words: {
      ...units,
      yesterday: 'yesterday',
      today: 'today',
      tomorrow: 'tomorrow',
      justNow: 'just now',
      and: 'and',
    },
  },
  fr: {
    tag: 'fr-FR',
    dates: fr,
    patterns: plain,
    words: {
      ...units,
      yesterday: 'hier',
      today: 'aujourd’hui',
      tomorrow: 'demain',
      justNow: 'à l’instant',
      and: 'et',
    },
  },
  es: {
    tag: 'es-ES',
    dates: es,
    patterns: iberian,
    words: {
      ...units,
      yesterday: 'ayer',
      today: 'hoy',
      tomorrow: 'mañana',
      justNow: 'ahora mismo',
      and: 'y',
    },
  },
  de: {
    tag: 'de-DE',
    dates: de,
    patterns: german,
    words: {
      hours: 'Std.',
      minutes: 'Min.',
      yesterday: 'gestern',
      today: 'heute',
      tomorrow: 'morgen',
      justNow: 'gerade eben',
      and: 'und',
    },
  },
  it: {
    tag: 'it-IT',
    dates: it,
    patterns: plain,
    words: {
      ...units,
      yesterday: 'ieri',
      today: 'oggi',
      tomorrow: 'domani',
      justNow: 'proprio ora',
      and: 'e',
    },
  },
  pt: {
    tag: 'pt-PT',
    dates: pt,
    patterns: iberian,
    words: {
      ...units,
      yesterday: 'ontem',
      today: 'hoje',
      tomorrow: 'amanhã',
      justNow: 'agora mesmo',
      and: 'e',
    },
  },
};
