import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateCleaning } from '@/api/cleanings';
import { useProperty } from '@/api/properties';
import { useCreateSeries } from '@/api/series';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { CleaningForm } from '@/components/series/cleaning-form';
import { PropertyChoice } from '@/components/series/property-choice';
import { recurrenceFrom } from '@/components/series/use-cleaning-form';
import { toast } from '@/components/toast';
import type { Property } from '@/contract/properties/shapes';
import type { PlannedCleaning } from '@/contract/series/shapes';
import { laterDay, localClockTime, localDay, shiftDay } from '@/contract/time';
import { showScheduleDay } from '@/store/schedule-day';
import { useFormat } from '@/utils/use-format';

import type { RootParams, ScreenProps } from '../navigation/routes';

type Wishes = NonNullable<RootParams['NewCleaning']>;

export function NewCleaningScreen({
  route: { params = {} },
  navigation,
}: ScreenProps<'NewCleaning'>): ReactElement {
  const { t } = useTranslation();
  const query = useProperty(params.propertyId);
  const subtitle = params.propertyId ? query.data?.name : t('series.form.whichProperty');
  return (
    <Screen title={t('shell.titles.newCleaning')} subtitle={subtitle} layout="fill">
      {params.propertyId ? (
        <QueryState query={query}>
          {(property) => <NewCleaning property={property} wishes={params} />}
        </QueryState>
      ) : (
        <PropertyChoice onChoose={(propertyId) => navigation.setParams({ propertyId })} />
      )}
    </Screen>
  );
}

/** The property's usual time, duration and cleaner, on the wished day or else the first that is still possible. */
function suggestion(property: Property, wishes: Wishes, now: Date): PlannedCleaning {
  const { timeZone, checkoutTime: time, durationMin } = property;
  const { day: wished = '', recurring, cleanerId = property.defaultCleanerId } = wishes;
  const today = localDay(now, timeZone);
  const soonest = localClockTime(now, timeZone) < time ? today : shiftDay(today, 1);
  const day = laterDay(wished, soonest);
  return {
    day,
    time,
    durationMin,
    cleanerId,
    note: '',
    lastDay: null,
    recurrence: recurring ? recurrenceFrom(day, 'week') : null,
  };
}

function NewCleaning({ property, wishes }: { property: Property; wishes: Wishes }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [initial] = useState(() => suggestion(property, wishes, new Date()));
  const announce = (sentence: 'added' | 'addedRecurring', day: string): void => {
    showScheduleDay(day);
    toast(t(`series.form.${sentence}`, { day: format.longDay(day) }));
  };
  const once = useCreateCleaning({ inline: true, onSuccess: ({ day }) => announce('added', day) });
  const series = useCreateSeries({ onSuccess: ({ firstDay }) => announce('addedRecurring', firstDay) });

  const save = ({ recurrence, lastDay, ...body }: PlannedCleaning, leave: () => void): void => {
    const params = { propertyId: property.id };
    if (recurrence) series.mutate({ params, body: { ...body, recurrence, lastDay } }, { onSuccess: leave });
    else once.mutate({ params, body }, { onSuccess: leave });
  };
  const saving = series.submittedAt > once.submittedAt ? series : once;
  return <CleaningForm property={property} initial={initial} saving={saving} onSubmit={save} />;
}
