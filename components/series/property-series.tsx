import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePropertySeries } from '@/api/series';
import type { Series } from '@/contract/series/shapes';
import { dotted } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';

import { Button } from '../button';
import { RowsCard } from '../card';
import { ListRow } from '../list-row';
import { Section } from '../section';
import { useRecurrenceText } from './use-recurrence-text';

/** A property's recurring cleanings, and the way to another. */
export function PropertySeries({ propertyId }: { propertyId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const all = usePropertySeries({ params: { propertyId } }).data?.series ?? [];
  return (
    <>
      {all.length > 0 && (
        <Section plain title={t('series.listTitle')}>
          <RowsCard>
            {all.map((series) => (
              <SeriesRow key={series.id} series={series} />
            ))}
          </RowsCard>
        </Section>
      )}
      <Button
        variant="link"
        icon="repeat"
        label={t('series.setUp')}
        onPress={() => navigation.navigate('NewCleaning', { propertyId, recurring: true })}
      />
    </>
  );
}

interface SeriesRowProps {
  series: Series;
}

function SeriesRow({ series: { recurrence, time, lastDay, cleaner, date } }: SeriesRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const facts = [
    time,
    cleaner?.name ?? t('common.status.unassigned'),
    lastDay && t('series.until', { day: format.date(lastDay) }),
  ];
  return (
    <ListRow
      icon="repeat"
      tone="primary"
      title={useRecurrenceText().full(recurrence)}
      subtitle={dotted(...facts)}
      onPress={() => navigation.navigate('EditSeries', { cleaningId: date.cleaningId })}
    />
  );
}
