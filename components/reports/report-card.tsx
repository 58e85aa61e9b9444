import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BEST_SCORE } from '@/contract/job-runs/shapes';
import type { ListedReport } from '@/contract/reports/shapes';
import { dotted, nameOf } from '@/locales/common-words';
import { timeTaken } from '@/locales/report-words';
import { useFormat } from '@/utils/use-format';

import { Avatar } from '../avatar';
import { Card } from '../card';
import { Fact } from '../fact';
import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import { Pill } from '../pill';
import { StatusPill } from '../status';
import { Text } from '../text';
import { PLACE_LOOKS } from './place-looks';

export function ReportCard({ report, onPress }: { report: ListedReport; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { checkIn, finishedAt, timeZone, cleaner, score, mediaCount, openIssues } = report;
  const place = PLACE_LOOKS[checkIn.place];
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={cleaner?.name} size={40} />
        <Stack gap="none" grow>
          <Text variant="cardTitle">{format.capitalise(format.day(checkIn.at, timeZone))}</Text>
          <Text variant="small" tone="secondary">
            {dotted(format.timeRange(checkIn.at, finishedAt, timeZone), nameOf(t, cleaner))}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} />
      </Row>
      <Row gap="md" wrap>
        <Fact
          icon="time-outline"
          iconLabel={t('jobRuns.summary.duration')}
          label={timeTaken(format, report)}
        />
        {score !== null && (
          <Fact icon="star-outline" iconLabel={t('jobRuns.actions.score')} label={`${score}/${BEST_SCORE}`} />
        )}
        <Fact icon="images-outline" iconLabel={t('media.title')} label={format.number(mediaCount)} />
        {report.incomplete && <StatusPill status="incomplete" />}
        {place.tone === 'amber' && <Pill {...place} label={t(`reports.place.${checkIn.place}`)} />}
        {openIssues > 0 && (
          <Pill tone="red" icon="construct-outline" label={t('reports.openIssues', { count: openIssues })} />
        )}
      </Row>
    </Card>
  );
}
