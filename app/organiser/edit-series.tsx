import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProperty } from '@/api/properties';
import { useChangeSeries, useSeries } from '@/api/series';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { CleaningForm } from '@/components/series/cleaning-form';
import { toast } from '@/components/toast';
import type { Property } from '@/contract/properties/shapes';
import type { PlannedCleaning, Series } from '@/contract/series/shapes';
import { laterDay, localDay } from '@/contract/time';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

import type { ScreenProps } from '../navigation/routes';

export function EditSeriesScreen({ route: { params } }: ScreenProps<'EditSeries'>): ReactElement {
  const { t } = useTranslation();
  const seriesQuery = useSeries({ params });
  const propertyQuery = useProperty(seriesQuery.data?.propertyId);
  return (
    <Screen title={t('series.title')} subtitle={propertyQuery.data?.name} layout="fill">
      <QueryState query={seriesQuery}>
        {(series) => (
          <QueryState query={propertyQuery}>
            {(property) => <EditSeries series={series} property={property} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}

function EditSeries({ series, property }: { series: Series; property: Property }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = localDay(useNow(), property.timeZone);
  const change = useChangeSeries({ onSuccess: () => toast(t('common.saved')) });
  const { date, recurrence, time, lastDay, durationMin, note, cleaner } = series;
  const day = laterDay(date.day, today);

  const save = (values: PlannedCleaning, leave: () => void): void => {
    const body = { ...values, recurrence: values.recurrence ?? recurrence };
    change.mutate({ params: { cleaningId: date.cleaningId }, body }, { onSuccess: leave });
  };
  return (
    <CleaningForm
      property={property}
      initial={{ day, recurrence, time, lastDay, durationMin, note, cleanerId: cleaner?.id ?? null }}
      scope={t('series.edit.scope', { day: format.longDay(day) })}
      saving={change}
      onSubmit={save}
    />
  );
}
