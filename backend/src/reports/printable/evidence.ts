import type { Media } from '@/contract/media/shapes';
import type { Report } from '@/contract/reports/shapes';
import { dotted } from '@/locales/common-words';
import { html, type Html } from '@/locales/html';
import { mediaSubject } from '@/locales/report-words';

import { row, table, type Writing } from './parts';

type Evidence = Pick<Report, 'tasks' | 'issues' | 'media'>;

/** "Photo 3". Numbers run on through the addenda, so that each names one file. */
function numbered({ t }: Writing, report: Report, item: Media): string {
  const ofItsKind = [report, ...report.addenda]
    .flatMap(({ media }) => media)
    .filter(({ kind }) => kind === item.kind);
  return t(`reports.pdf.${item.kind}`, { number: ofItsKind.indexOf(item) + 1 });
}

export function issueTable(writing: Writing, report: Report, { issues, media }: Evidence): Html | null {
  const { t, stamp } = writing;
  const rows = issues.map(({ kind, note, reportedAt, resolved, mediaId }) => {
    const photo = media.find(({ id }) => id === mediaId);
    const facts = [
      stamp(reportedAt),
      photo && numbered(writing, report, photo),
      resolved && t('jobRuns.issues.resolved'),
    ];
    return row(t(`jobRuns.issues.kind.${kind}`), note, dotted(...facts));
  });
  return table(t('jobRuns.issues.title'), rows);
}

function picture({ t, pictures }: Writing, { id }: Media): Html {
  const address = pictures.get(id);
  return address
    ? html`<img src="${address}" alt="" />`
    : html`<p class="warning">${t('reports.pdf.unreadable')}</p>`;
}

/** Every photo, and then every video, with its server time and its hash. */
export function mediaFigures(writing: Writing, report: Report, evidence: Evidence): Html | null {
  const { t, stamp } = writing;
  if (evidence.media.length === 0) return null;

  const figure = (item: Media): Html =>
    html`<figure>
      ${item.kind === 'photo' && picture(writing, item)}
      <figcaption>
        <b>${numbered(writing, report, item)}</b> ${mediaSubject(t, evidence, item)}
        <small>${t('media.serverTime', { time: stamp(item.serverTimestamp) })}</small>
        <small>SHA-256</small>
        <code>${item.sha256}</code>
      </figcaption>
    </figure>`;

  return html`<h2>${t('media.title')}</h2>
    <small>${t('reports.pdf.method')}</small>
    <div>${evidence.media.filter(({ kind }) => kind === 'photo').map(figure)}</div>
    <div>${evidence.media.filter(({ kind }) => kind === 'video').map(figure)}</div>`;
}
