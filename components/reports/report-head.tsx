import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '@/contract/reports/shapes';
import { dotted, nameOf } from '@/locales/common-words';
import { stayFact } from '@/locales/report-words';
import { useFormat } from '@/utils/use-format';

import { Card } from '../card';
import { Fact } from '../fact';
import { InfoRow } from '../info-row';
import { JobFigures } from '../job-runs/job-figures';
import { Stack } from '../layout';
import { Section } from '../section';
import { Text } from '../text';
import { VisitRows } from './visit-rows';

/** Where, when, by whom and after which stay. */
export function ReportHead({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { checkIn, timeZone, reservationCode } = report;
  const zone = format.foreignZone(timeZone, checkIn.at);
  const stay = stayFact(t, format, report);
  return (
    <Section>
      <Stack gap="xxs">
        <Text variant="title">{report.propertyName}</Text>
        <Text variant="small" tone="muted">
          {dotted(format.date(checkIn.at, timeZone), report.address)}
        </Text>
        {zone ? <Fact icon="globe-outline" tone="muted" label={zone} /> : null}
      </Stack>
      <Card>
        <JobFigures job={report} total={report.tasks.length} />
      </Card>
      <InfoRow icon="person-outline" caption={t('teams.roles.cleaner')} value={nameOf(t, report.cleaner)} />
      <VisitRows report={report} />
      {stay && <InfoRow icon="calendar-outline" {...stay} />}
      {reservationCode ? (
        <InfoRow icon="pricetag-outline" caption={t('reports.reservation')} value={reservationCode} />
      ) : null}
    </Section>
  );
}
