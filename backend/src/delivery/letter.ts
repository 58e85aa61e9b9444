import { destinationOf } from '@/contract/notices/destination';
import type { Notice } from '@/contract/notices/shapes';
import type { Language } from '@/contract/shapes';
import { formatterFor } from '@/locales/format';
import { type NoticeWords, wordNotice } from '@/locales/notice-words';
import { translatorFor } from '@/locales/translator';

import type { UserRow } from '../database/schema/accounts';
import { mergeNotices } from '../notices/merge';
import { presentNotices } from '../notices/present';
import type { Context } from '../platform/context';
import { makeOfferLink } from './offer-links';
import type { CurrentNotice } from './still-true';

/** What one message says, whichever channel carries it. */
export interface Letter {
  language: Language;
  notices: Notice[];
  link: string;
  /** Whether the link answers offers, or only opens the app. */
  answers: boolean;
}

/** A tab depends on the role and organisation that the app was left in, so the way there is through the inbox. */
function pathTo([first, second]: Notice[]): string {
  const destination = first && !second && destinationOf(first);
  return destination && destination.path !== destination.tab ? destination.path : '/inbox';
}

export async function writeLetter(
  ctx: Context,
  { id, language }: UserRow,
  told: CurrentNotice[],
): Promise<Letter> {
  const summary = await presentNotices(ctx, mergeNotices(told));
  const answerPath = await makeOfferLink(ctx, id, told);
  const path = answerPath ?? pathTo(summary);
  return { language, notices: summary, link: ctx.settings.PUBLIC_URL + path, answers: Boolean(answerPath) };
}

/** The first notices in words, and a last entry that counts the rest. */
export function wordLetter(
  { language, notices }: Letter,
  most: { notices: number; lines: number },
): NoticeWords[] {
  const t = translatorFor(language);
  const wording = { t, format: formatterFor(language), mostLines: most.lines };
  const worded = notices.slice(0, most.notices).map((notice) => wordNotice(notice, wording));
  const count = notices.length - worded.length;
  return count > 0 ? [...worded, { title: t('delivery.moreNotices', { count }), lines: [] }] : worded;
}
