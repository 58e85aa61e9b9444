import { translatorFor } from '@/locales/translator';

import { type Letter, wordLetter } from './letter';

const LONGEST_QUOTE = 80;

/** One typographic mark would cut an SMS part from 160 characters to 70. */
export function withPlainMarks(text: string): string {
  return text
    .replace(/«\s?|\s?»|[“”„]/g, '"')
    .replace(/[‘’]/g, "'")
    .replace(/ · /g, ', ')
    .replace(/[\u00A0\u202F]/g, ' ');
}

function shortened(quote: string): string {
  const characters = [...quote];
  return characters.length > LONGEST_QUOTE ? `${characters.slice(0, LONGEST_QUOTE).join('')}...”` : quote;
}

export function smsText(letter: Letter): string {
  const { language, notices, link, answers } = letter;
  const said = wordLetter(letter, { notices: 3, lines: notices.length === 1 ? 2 : 1 }).flatMap(
    ({ title, lines, quote }) => [title, ...lines, ...(quote ? [shortened(quote)] : [])],
  );
  const last = answers ? translatorFor(language)('delivery.sms.answer', { link }) : link;
  return withPlainMarks(`Stayswept: ${[...said, last].join('\n')}`);
}
