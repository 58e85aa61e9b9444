import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReport } from '@/api/reports';
import { AddendumSection } from '@/components/job-runs/addendum-section';
import { OrganiserIssues } from '@/components/job-runs/organiser-issues';
import { RestockLines } from '@/components/job-runs/restock-lines';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { ExportButton } from '@/components/reports/export-button';
import { ReportGallery } from '@/components/reports/report-gallery';
import { ReportHead } from '@/components/reports/report-head';
import { ReportTasks } from '@/components/reports/report-tasks';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { StatusStrip } from '@/components/status';
import type { Report } from '@/contract/reports/shapes';

import type { ScreenProps } from '../navigation/routes';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const query = useReport({ params: { cleaningId: route.params.cleaningId } });
  return (
    <Screen title={t('shell.titles.report')} layout="fill">
      <QueryState query={query}>
        {(report) => <ReportPage report={report} onRefresh={query.refetch} />}
      </QueryState>
    </Screen>
  );
}

function ReportPage({ report, onRefresh }: { report: Report; onRefresh: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const { id: cleaningId, incomplete, issues, media, restocks, addenda, timeZone } = report;
  return (
    <Page
      layout="sections"
      strip={incomplete && <StatusStrip status="incomplete" />}
      footer={<ExportButton cleaningId={cleaningId} />}
      onRefresh={onRefresh}
    >
      <ReportHead report={report} />
      {issues.length > 0 && (
        <Section title={t('jobRuns.issues.title')}>
          <OrganiserIssues cleaningId={cleaningId} issues={issues} media={media} timeZone={timeZone} />
        </Section>
      )}
      <ReportGallery report={report} />
      <ReportTasks report={report} />
      <Section title={t('jobRuns.restock.title')}>
        <RestockLines restocks={restocks} />
      </Section>
      {addenda.map((addendum) => (
        <AddendumSection
          key={addendum.cleaner.id}
          cleaningId={cleaningId}
          addendum={addendum}
          timeZone={timeZone}
        />
      ))}
    </Page>
  );
}
