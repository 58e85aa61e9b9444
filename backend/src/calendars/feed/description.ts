import type { Entry } from '../reading';

const LABELS = {
  guests: 'guests?|guest count|voyageurs|hu[eé]spedes|g[aä]ste|ospiti|h[oó]spedes',
  adults: 'adults?|adultes|adultos|erwachsene|adulti',
  children: 'child|children|kids|enfants|ni[nñ]os|kinder|bambini|crian[cç]as',
  infants: 'infants?|baby|babies|b[eé]b[eé]s|kleinkinder|neonati',
  pets: 'pets?|animaux|mascotas|haustiere|animali|animais',
};

const YES = 'yes|true|oui|s[ií]|ja|sì|sim';
/** One or two digits that do not go on as a phone number or a date does. */
const COUNT = String.raw`\d{1,2}(?![ ./-]?\d)`;

/** Matches `Adults: 2` where it starts a line or follows a separator, and the `2 adults` of a `Guests:` line. */
function countPattern(label: string): RegExp {
  const start = String.raw`(?:^|[,;|•(>])[ \t*-]{0,4}(?:(?:number|no\.?|#) of |total )?`;
  const labelled = String.raw`${start}(?:${label})\s?[:=][ \t\u00A0]{0,9}(${COUNT}|(?:${YES})(?!\p{L}))`;
  const listed = String.raw`^guests:.{0,60}?\b(${COUNT}) (?:${label})\b`;
  return new RegExp(`${labelled}|${listed}`, 'imu');
}

const GUESTS = countPattern(LABELS.guests);
const ADULTS = countPattern(LABELS.adults);
const CHILDREN = countPattern(LABELS.children);
const INFANTS = countPattern(LABELS.infants);
const PETS = countPattern(LABELS.pets);

const CODE_IN_LINK = /(?:reservations\/details\/|itinerary\?code=)([A-Z\d]{6,20})\b/;
// A code has a digit in it, which keeps a name from being taken for one.
const LABELLED_CODE =
  /^(?:reservation|confirmation|booking) (?:code|id|number|ref(?:erence)?) ?: ?#?((?=[a-z-]{0,20}\d)[a-z\d-]{4,30})\b/im;

/** What an event's description says in labelled lines. Nothing else in it is kept. */
export function readDescription(text: string): Pick<Entry, 'guests' | 'pet' | 'baby' | 'reservationCode'> {
  /** NaN for a yes. */
  function count(pattern: RegExp): number {
    const [, labelled, listed] = pattern.exec(text) ?? [];
    return Number(labelled ?? listed ?? 0);
  }
  const [guests = 0, adults = 0, children = 0] = [GUESTS, ADULTS, CHILDREN].map((label) => count(label) || 0);
  return {
    guests: Math.max(guests, adults && adults + children) || null,
    pet: count(PETS) !== 0,
    baby: count(INFANTS) !== 0,
    reservationCode: (CODE_IN_LINK.exec(text) ?? LABELLED_CODE.exec(text))?.[1] ?? null,
  };
}
