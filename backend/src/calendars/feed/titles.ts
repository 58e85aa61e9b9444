import { fold } from '@/contract/fold';

import type { Entry } from '../reading';

/** A `marker` is a note of an arrival or a departure, such as Smoobu sets beside each stay. */
type Meaning = Entry['kind'] | 'marker';

/** Whole titles, in the six languages. A closing ` - *` or ` *` stands for a guest's name, which may be missing. */
const TITLES: Record<Exclude<Meaning, 'stay'>, string[]> = {
  range: ['CLOSED - Not available'],
  block: [
    ...['Airbnb (Not available)', 'Blocked by Guesty', 'Closed Period', 'RoomStatus Fully booked'],
    ...['Blocked', 'Not available', 'Unavailable', 'Closed'],
    ...['Bloqué', 'Bloquée', 'Indisponible', 'Non disponible', 'Fermé'],
    ...['Bloqueado', 'Bloqueada', 'No disponible', 'Cerrado'],
    ...['Blockiert', 'Geblockt', 'Gesperrt', 'Nicht verfügbar', 'Geschlossen'],
    ...['Bloccato', 'Bloccata', 'Non disponibile', 'Chiuso'],
    ...['Indisponível', 'Não disponível', 'Fechado'],
  ],
  tentative: [
    ...['Tentative - *', 'Provisoire - *', 'Provisional - *', 'Tentativa - *', 'Tentativo - *'],
    ...['Vorläufig - *', 'Unter Vorbehalt - *', 'Mit Vorbehalt - *', 'Provisorisch - *'],
    ...['Provvisorio - *', 'Provvisoria - *', 'Provisório - *', 'Provisória - *'],
  ],
  cancelled: [
    ...['Cancelled - *', 'Canceled - *', 'Annulé - *', 'Annulée - *', 'Cancelado - *', 'Cancelada - *'],
    ...['Storniert - *', 'Annullato - *', 'Annullata - *', 'Cancellato - *', 'Cancellata - *'],
  ],
  marker: ['Check-in *', 'Check-out *', 'Checkin *', 'Checkout *'],
};

/** Without letter case, accents, or differences in spaces and dashes. */
function plain(title: string): string {
  return fold(title)
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

const MEANINGS = new Map(
  Object.entries(TITLES).flatMap(([meaning, titles]) =>
    titles.map((title) => [plain(title), meaning as Meaning] as const),
  ),
);

/** An unknown title is a stay: a needless cleaning is a tap to undo, and a missed one is not. */
export function meaningOf(title: string): Meaning {
  const whole = plain(title);
  return (
    MEANINGS.get(whole) ??
    MEANINGS.get(`${whole.split(/ ?[-:]/, 1)[0]} - *`) ??
    MEANINGS.get(`${whole.split(/[ :,]/, 1)[0]} *`) ??
    'stay'
  );
}
