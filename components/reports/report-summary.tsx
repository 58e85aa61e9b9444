import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReport } from '@/api/reports';

import { Card } from '../card';
import { JobFigures } from '../job-runs/job-figures';
import { QueryState } from '../query-state';
import { Section } from '../section';
import { ReportGallery } from './report-gallery';
import { VisitRows } from './visit-rows';

/** The heart of a finished cleaning's report, for its detail screen. */
export function ReportSummary({ cleaningId }: { cleaningId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useReport({ params: { cleaningId } });
  return (
    <>
      <Section title={t('shell.titles.report')}>
        <QueryState query={query}>
          {(report) => (
            <>
              <Card>
                <JobFigures job={report} total={report.tasks.length} />
              </Card>
              <VisitRows report={report} />
            </>
          )}
        </QueryState>
      </Section>
      {query.data && <ReportGallery report={query.data} />}
    </>
  );
}
