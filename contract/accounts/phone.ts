import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

/** A number typed any usual way, as E.164. `country` applies when it has no international prefix. */
export function toE164(typed: string, country?: CountryCode): string | undefined {
  // Contact apps wrap a copied number in invisible direction marks.
  const visible = typed
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .trim();
  return [visible, visible.replace(/^00/, '+')]
    .map((candidate) => parsePhoneNumberFromString(candidate, country))
    .find((number) => number?.isValid())?.number;
}

/** A number with its international prefix, in any spacing. It parses to E.164. */
export const phoneNumber = z
  .string()
  .max(40, { error: 'accounts.badPhone', abort: true })
  .overwrite((typed) => toE164(typed) ?? '')
  .min(1, 'accounts.badPhone');
