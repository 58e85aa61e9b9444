import { type Html, html } from '@/locales/html';
import type { NoticeWords } from '@/locales/notice-words';
import { translatorFor } from '@/locales/translator';

import type { Mail } from '../platform/services';
import { type Letter, wordLetter } from './letter';

// Mail programs drop style sheets, so each element carries its own.
const STYLE = {
  page: 'margin:0;padding:24px 16px;background:#f9fafb;color:#111827;font:15px/1.5 Inter,system-ui,Arial,sans-serif',
  column: 'max-width:520px;margin:0 auto',
  brand: 'margin:0 0 12px;font-size:18px;font-weight:700;color:#2563eb',
  card: 'padding:4px 24px 24px;background:#ffffff;border:1px solid #e5e7eb;border-radius:16px',
  title: 'margin:20px 0 4px;font-size:18px;line-height:1.35',
  line: 'margin:0;color:#374151',
  quote: 'margin:8px 0 0;padding:10px 14px;background:#f3f4f6;border-radius:12px;white-space:pre-line',
  button:
    'display:block;margin-top:24px;padding:15px;background:#2563eb;color:#ffffff;border-radius:12px;font-weight:600;text-align:center;text-decoration:none',
  foot: 'font-size:13px;color:#6b7280',
};

function section({ title, lines, quote }: NoticeWords): Html {
  return html`
    <h2 style="${STYLE.title}">${title}</h2>
    ${lines.map((line) => html`<p style="${STYLE.line}">${line}</p>`)}
    ${quote && html`<p style="${STYLE.quote}">${quote}</p>`}
  `;
}

export function mailContent(letter: Letter, publicUrl: string): Omit<Mail, 'to'> {
  const { language, notices, link, answers } = letter;
  const t = translatorFor(language);
  const said = wordLetter(letter, { notices: 20, lines: 5 });
  const title = said[0]?.title ?? '';
  const subject =
    notices.length > 1 ? t('delivery.mail.subjectWithMore', { title, more: notices.length - 1 }) : title;
  const action = t(answers ? 'delivery.mail.answer' : 'delivery.mail.open');
  const settings = { label: t('delivery.mail.settings'), link: `${publicUrl}/settings/notifications` };
  const zoneNote = notices.some(({ subjects }) => subjects[0]?.start) && t('delivery.mail.localTimes');

  const paragraphs = [
    ...said.map((words) => [words.title, ...words.lines, words.quote]),
    [action, link],
    [zoneNote, settings.label, settings.link],
  ];
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${subject}</title>
      </head>
      <body style="${STYLE.page}">
        <div style="${STYLE.column}">
          <p style="${STYLE.brand}">Stayswept</p>
          <div style="${STYLE.card}">
            ${said.map(section)}
            <a href="${link}" style="${STYLE.button}">${action}</a>
          </div>
          <p style="${STYLE.foot}">
            ${zoneNote} <a href="${settings.link}" style="${STYLE.foot}">${settings.label}</a>
          </p>
        </div>
      </body>
    </html>`;
  return {
    subject,
    text: paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n'),
    html: page.toString(),
  };
}
