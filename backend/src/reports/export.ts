import { buffer } from 'node:stream/consumers';

import { and, eq } from 'drizzle-orm';

import type { Printable, Report } from '@/contract/reports/shapes';
import type { Language } from '@/contract/shapes';
import { formatterFor } from '@/locales/format';
import { translatorFor } from '@/locales/translator';

import { media } from '../database/schema/media';
import { fileKey, isMissingFile } from '../media/layout';
import type { Context } from '../platform/context';
import { reportPage } from './printable/page';
import type { Writing } from './printable/parts';

/** Of a property's name. In any script, the file's name then stays within 255 bytes. */
const MAX_NAME_LENGTH = 60;

/** The reduced copies, so that a phone can hold a long report. A lost file does not hold up the rest. */
async function readPictures({ db, mediaStore }: Context, cleaningId: string): Promise<Writing['pictures']> {
  const photos = await db
    .select({ id: media.id, folder: media.folder })
    .from(media)
    .where(and(eq(media.cleaningId, cleaningId), eq(media.kind, 'photo')));
  const pictures = new Map<string, string>();
  for (const { id, folder } of photos) {
    try {
      const picture = await buffer(await mediaStore.read(fileKey(folder, 'thumbnail')));
      pictures.set(id, `data:image/jpeg;base64,${picture.toString('base64')}`);
    } catch (error) {
      if (!isMissingFile(error)) throw error;
    }
  }
  return pictures;
}

export async function exportReport(ctx: Context, report: Report, language: Language): Promise<Printable> {
  const t = translatorFor(language);
  const format = formatterFor(language);
  const { propertyName, checkIn, timeZone } = report;
  const fileName = [
    t('reports.pdf.title'),
    propertyName.slice(0, MAX_NAME_LENGTH),
    format.date(checkIn.at, timeZone),
  ]
    .join(' - ')
    .replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ');
  const writing: Writing = {
    t,
    format,
    now: ctx.clock.now(),
    stamp: (moment) => format.timestamp(moment, timeZone),
    pictures: await readPictures(ctx, report.id),
  };
  return { fileName, html: String(reportPage(writing, report, fileName)) };
}
