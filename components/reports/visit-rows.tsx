import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditProperty } from '@/api/properties';
import type { Report } from '@/contract/reports/shapes';
import { checkInWhere } from '@/locales/report-words';
import { useFormat } from '@/utils/use-format';

import { Button } from '../button';
import { Callout } from '../callout';
import { Fact } from '../fact';
import { InfoRow } from '../info-row';
import { toast } from '../toast';
import { PLACE_LOOKS } from './place-looks';

function UnconfirmedNote({ report: { propertyId, adoptablePosition } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const edit = useEditProperty({ inline: false, onSuccess: () => toast(t('reports.adopted')) });
  const adopt = adoptablePosition && (
    <Button
      variant="link"
      label={t('reports.adopt')}
      loading={edit.isPending}
      onPress={() =>
        edit.mutate({ params: { propertyId }, body: { ...adoptablePosition, positionExact: true } })
      }
    />
  );
  return <Callout action={adopt}>{t('reports.unconfirmedWhy')}</Callout>;
}

/** When and where the cleaner checked in, and when the job ended. */
export function VisitRows({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { checkIn, finishedAt, incomplete } = report;
  const when = (moment: string): string => format.dayTime(moment, report.timeZone);
  const offline = (receivedAt: string | null): ReactElement | null =>
    receivedAt ? (
      <Fact icon="cloud-offline-outline" label={t('reports.offline', { time: when(receivedAt) })} />
    ) : null;

  return (
    <>
      <InfoRow
        icon="location-outline"
        caption={t('reports.arrived')}
        value={format.capitalise(when(checkIn.at))}
      >
        <Fact {...PLACE_LOOKS[checkIn.place]} label={checkInWhere(t, format, checkIn)} />
        {offline(report.checkInReceivedAt)}
      </InfoRow>
      {checkIn.place === 'unconfirmed' && <UnconfirmedNote report={report} />}
      <InfoRow
        icon="flag-outline"
        caption={t(incomplete ? 'reports.closed' : 'reports.finished')}
        value={format.capitalise(when(finishedAt))}
      >
        {offline(report.finishReceivedAt)}
      </InfoRow>
    </>
  );
}
