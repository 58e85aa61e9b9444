import { z } from 'zod';

const MAX_LENGTH = 2000;

// Pages that hosts paste in place of the export link. Platforms turn robots away, so fetching one would not tell.
const LISTING_PAGES = [
  /^https?:\/\/([\w-]+\.)*airbnb(\.\w+){1,2}\/(rooms|h|hosting|multicalendar|manage-your-space)\b/i,
  /^https?:\/\/([\w-]+\.)*booking\.com\/(hotel\/\w\w\/|share-)/i,
  /^https?:\/\/([\w-]+\.)*(vrbo|abritel|fewo-direkt|stayz|bookabach)(\.\w+){1,2}\/(?!.*(icalendar|\.ics))/i,
  /^https?:\/\/abnb\.me\//i,
];

/** A link as it is pasted (wrapped by a mail program, in quotes, without a scheme), made clean. */
function tidyLink(pasted: string): string {
  const link = pasted
    .replace(/[\s\u200B-\u200F\u2060]/g, '')
    .replace(/^[<"'“‘«]|[>"'”’»]$/g, '')
    .replace(/&amp;/g, '&')
    .replace(/^webcals:/i, 'https:');
  return /^[\w-]+(\.[\w-]+)+(:\d+)?\//.test(link) ? `https://${link}` : link;
}

export const calendarLink = z
  .string()
  .max(MAX_LENGTH, { error: 'calendars.notALink', abort: true })
  .overwrite(tidyLink)
  .regex(/^(https?|webcal):\/\/[^/?#]+/i, { error: 'calendars.notALink', abort: true })
  .refine((link) => !LISTING_PAGES.some((page) => page.test(link)), 'calendars.listingPage');

export const calendarLinkForm = z.object({ link: calendarLink });
