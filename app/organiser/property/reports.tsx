import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReports } from '@/api/reports';
import { EmptyState } from '@/components/empty-state';
import { List } from '@/components/list';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { ReportCard } from '@/components/reports/report-card';
import { useFormat } from '@/utils/use-format';

import type { PropertyTabProps } from '../../navigation/property-tabs';

export function PropertyReportsScreen({ propertyId, navigation }: PropertyTabProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useReports({ params: { propertyId }, query: {} });
  return (
    <QueryState query={query}>
      {(reports) => (
        <Page layout="fill">
          <List
            items={reports}
            keyOf={({ id }) => id}
            sectionOf={({ checkIn, timeZone }) => format.capitalise(format.monthYear(checkIn.at, timeZone))}
            renderItem={(report) => (
              <ReportCard
                report={report}
                onPress={() => navigation.navigate('Report', { cleaningId: report.id })}
              />
            )}
            empty={
              <EmptyState
                picture="reports"
                title={t('reports.empty.title')}
                message={t('reports.empty.message')}
                action={{
                  icon: 'add',
                  label: t('reports.empty.action'),
                  onPress: () => navigation.navigate('NewCleaning', { propertyId }),
                }}
              />
            }
            paging={query}
            onRefresh={query.refetch}
          />
        </Page>
      )}
    </QueryState>
  );
}
