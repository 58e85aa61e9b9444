import type { TFunction } from 'i18next';

import { roomsOf } from '@/contract/job-runs/rules';
import { BEST_SCORE, type JobTask } from '@/contract/job-runs/shapes';
import type { Restock } from '@/contract/supplies/shapes';
import type { Moment } from '@/contract/time';
import { roomName, taskTitle } from '@/locales/checklist-words';
import type { Formatter } from '@/locales/format';
import { html, type Html } from '@/locales/html';
import { supplyName, supplyQuantity } from '@/locales/supply-words';

/** What every part of the page is written with. */
export interface Writing {
  t: TFunction;
  format: Formatter;
  now: Date;
  /** To the second, on the property's clock, with its offset from UTC. */
  stamp(moment: Moment): string;
  /** Data addresses, by the photo's id. */
  pictures: Map<string, string>;
}

/** A row of a table. It is left out without a value. */
export function row(
  caption: string,
  value: Html | string | null,
  ...notes: (string | null | undefined)[]
): Html | null {
  if (!value) return null;
  return html`<tr>
    <th>${caption}</th>
    <td>${value}${notes.map((note) => note && html`<small>${note}</small>`)}</td>
  </tr>`;
}

/** A table under a heading. Both are left out without rows. */
export function table(heading: string, rows: (Html | null)[]): Html | null {
  if (rows.length === 0) return null;
  return html`<h2>${heading}</h2>
    <table>
      ${rows}
    </table>`;
}

export function scoreRow({ t }: Writing, score: number | null): Html | null {
  if (score === null) return null;
  return row(t('reports.pdf.condition'), `${score}/${BEST_SCORE}`, t('reports.pdf.scale'));
}

export function taskRows({ t }: Writing, tasks: JobTask[]): (Html | null)[] {
  return roomsOf(tasks).map((room) => {
    const lines = room.tasks.map(({ title }) => html`<li>${taskTitle(t, title)}</li>`);
    return row(
      roomName(t, room.name),
      html`<ul>
        ${lines}
      </ul>`,
    );
  });
}

export function restockRows({ t, format }: Writing, restocks: Restock[]): (Html | null)[] {
  return restocks.map((restock) =>
    row(supplyName(t, restock), supplyQuantity(t, format, restock, restock.quantity)),
  );
}
