import { z } from 'zod';

import { type Language, type Position, position } from '../shapes';

const MAX_LENGTH = 4_000;

const DECIMAL = String.raw`-?\d{1,3}\.\d+`;
const PAIR = String.raw`(?<lat>${DECIMAL})[,~_][+\s]*(?<lng>${DECIMAL})`;

/** Where map links keep a position. A pin comes before the middle of the view, which may be streets away. */
const IN_LINKS = [
  String.raw`.*!3d(?<lat>${DECIMAL})!4d(?<lng>${DECIMAL})`,
  String.raw`mlat=(?<lat>${DECIMAL})&mlon=(?<lng>${DECIMAL})`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`,
  String.raw`(?:/place/|/search/|^geo:|[?&](?:ll|cp)=)${PAIR}`,
  String.raw`/@${PAIR}`,
  String.raw`#map=\d+/(?<lat>${DECIMAL})/(?<lng>${DECIMAL})`,
].map((pattern) => new RegExp(pattern));

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** Degrees with decimals, or degrees and minutes with or without seconds. Whole degrees alone are no address. */
const ANGLE = String.raw`[-+]?(?:\d+\s*°\s*${NUMBER}\s*'?(?:\s*${NUMBER}\s*(?:"|''))?|\d+[.,]\d+\s*°?)`;
const BETWEEN = String.raw`[\s,;/]+`;
/** West is also O, as in ouest and oeste; German's O for Ost is told apart by the reader's language. */
const SIDE = '[NSEWO]';
const TYPED_PAIRS = [
  String.raw`^(${ANGLE}(?:\s*${SIDE})?)${BETWEEN}(${ANGLE}(?:\s*${SIDE})?)$`,
  String.raw`^(${SIDE}\s*${ANGLE})${BETWEEN}(${SIDE}\s*${ANGLE})$`,
].map((pattern) => new RegExp(pattern));

function fromLink(link: string): Partial<Position> {
  const readable = link.replace(/%([2-7][\da-f])/gi, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
  const { lat, lng } = IN_LINKS.map((pattern) => pattern.exec(readable)?.groups).find(Boolean) ?? {};
  return { lat: Number(lat), lng: Number(lng) };
}

function degreesOf(angle: string, negativeSides: RegExp): number {
  const parts = angle.match(new RegExp(NUMBER, 'g')) ?? [];
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.map((part) => Number(part.replace(',', '.')));
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (degrees + minutes / 60 + seconds / 3600) * (negativeSides.test(angle) ? -1 : 1);
}

function fromTyped(typed: string, language: Language): Partial<Position> {
  const plain = typed
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/\b(lat|lon|lng)[a-z]*\s*[.:=]*|[()[\]\p{Cf}]/giu, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
  const [, first = '', second = ''] = TYPED_PAIRS.map((pattern) => pattern.exec(plain)).find(Boolean) ?? [];
  const [lat, lng] = /[NS]/.test(second) ? [second, first] : [first, second];
  const negativeSides = language === 'de' ? /[-SW]/ : /[-SWO]/;
  return { lat: degreesOf(lat, negativeSides), lng: degreesOf(lng, negativeSides) };
}

/** Pasted coordinates or a map link, read as a position. A shortened link holds none. */
export function pastedPosition(language: Language): z.ZodType<Position, string> {
  return z
    .string()
    .max(MAX_LENGTH)
    .transform((pasted, context) => {
      const link = /(?:https?:\/\/|geo:|www\.|maps\.).*/is.exec(pasted)?.[0];
      const { data } = position.safeParse(link ? fromLink(link) : fromTyped(pasted, language));
      if (!data) context.addIssue(link ? 'properties.linkWithoutPosition' : 'properties.badCoordinates');
      return data ?? z.NEVER;
    });
}
