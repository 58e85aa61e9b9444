import type { Addendum } from '@/contract/job-runs/shapes';
import type { Report } from '@/contract/reports/shapes';
import { splitTasks } from '@/contract/reports/tasks';
import { nameOf } from '@/locales/common-words';
import { html, type Html } from '@/locales/html';
import { checkInWhere, stayFact, timeTaken } from '@/locales/report-words';

import { issueTable, mediaFigures } from './evidence';
import { restockRows, row, scoreRow, table, taskRows, type Writing } from './parts';
import { STYLES } from './styles';

function facts(writing: Writing, report: Report): Html {
  const { t, format, stamp } = writing;
  const { checkIn, timeZone } = report;
  const stay = stayFact(t, format, report);
  const offline = (receivedAt: string | null): string | null =>
    receivedAt && t('reports.offline', { time: stamp(receivedAt) });
  const rows = [
    stay && row(stay.caption, stay.value),
    row(t('reports.reservation'), report.reservationCode),
    row(t('teams.roles.cleaner'), nameOf(t, report.cleaner)),
    row(
      t('reports.arrived'),
      stamp(checkIn.at),
      checkInWhere(t, format, checkIn),
      offline(report.checkInReceivedAt),
    ),
    row(
      t(report.incomplete ? 'reports.closed' : 'reports.finished'),
      stamp(report.finishedAt),
      offline(report.finishReceivedAt),
    ),
    row(t('jobRuns.summary.duration'), timeTaken(format, report)),
    row(t('properties.fields.timeZone'), `${format.zoneName(timeZone, checkIn.at)} (${timeZone})`),
    scoreRow(writing, report.score),
  ];
  return html`<table>
    ${rows}
  </table>`;
}

function addendumPage(writing: Writing, report: Report, addendum: Addendum): Html {
  const { t, stamp } = writing;
  const { cleaner, checkInAt, finishedAt, doneTasks } = addendum;
  const evidence = { ...addendum, tasks: doneTasks };
  const rows = [
    row(t('reports.arrived'), checkInAt && stamp(checkInAt)),
    row(t('reports.finished'), finishedAt && stamp(finishedAt)),
    scoreRow(writing, addendum.score),
  ];
  const sections = [
    issueTable(writing, report, evidence),
    table(t('jobRuns.late.tasks'), taskRows(writing, doneTasks)),
    table(t('jobRuns.late.restocks'), restockRows(writing, addendum.restocks)),
    mediaFigures(writing, report, evidence),
  ];
  return html`<section class="addendum">
    <h2>${t('jobRuns.late.title', { name: nameOf(t, cleaner) })}</h2>
    <p class="warning">${t('jobRuns.late.why', { time: stamp(addendum.receivedAt) })}</p>
    <table>
      ${rows}
    </table>
    ${sections}
  </section>`;
}

/** A report for a reader who has nothing else: a booking platform judging a dispute, say. */
export function reportPage(writing: Writing, report: Report, title: string): Html {
  const { t, format } = writing;
  const { done, notDone } = splitTasks(report);
  const warnings = [
    report.incomplete && t('jobRuns.summary.closedWhy'),
    report.awaitedMedia > 0 && t('reports.awaited', { count: report.awaitedMedia }),
  ];
  const sections = [
    warnings.map((warning) => warning && html`<p class="warning">${warning}</p>`),
    facts(writing, report),
    issueTable(writing, report, report),
    table(t('reports.notDone'), taskRows(writing, notDone)),
    table(t('jobRuns.late.tasks'), taskRows(writing, done)),
    table(t('jobRuns.restock.title'), restockRows(writing, report.restocks)),
    mediaFigures(writing, report, report),
    report.addenda.map((addendum) => addendumPage(writing, report, addendum)),
  ];

  return html`<!doctype html>
    <html lang="${format.locale}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${STYLES}
      </head>
      <body>
        <header>
          <p><b>${t('reports.pdf.title')}</b> · ${report.organisationName}</p>
          <h1>${report.propertyName}</h1>
          <p>${report.address}</p>
          <small>${t('reports.pdf.exported', { time: writing.stamp(writing.now) })}</small>
        </header>
        ${sections}
      </body>
    </html>`;
}
