import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRescheduleCleaning } from '@/api/cleanings';
import { type CleaningDetail, LONGEST_CLEANING, rescheduleInput } from '@/contract/cleanings/shapes';
import { localTimeOf, momentOf } from '@/contract/cleanings/timing';
import { localDay } from '@/contract/time';
import { nameOf } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

import { Callout } from '../callout';
import { DateField, TimeField } from '../fields/date-time-fields';
import { DurationField } from '../fields/duration-field';
import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';
import { MarginNote } from './time-notes';
import { ZoneNote } from './zone-note';

interface TimeSheetProps {
  cleaning: CleaningDetail;
  onClose: () => void;
}

export function TimeSheet({ cleaning, onClose }: TimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { cleaner, checkoutAt } = cleaning;
  const { timeZone } = cleaning.property;
  const save = useRescheduleCleaning({ inline: true, onSuccess: onClose });
  const { control, formState, handleSubmit } = useZodForm(rescheduleInput, {
    ...localTimeOf(cleaning.scheduledStart, timeZone),
    durationMin: cleaning.durationMin,
  });
  const { durationMin = cleaning.durationMin, ...entered } = useWatch({ control });
  const scheduledStart = momentOf(entered, timeZone);
  const submit = handleSubmit((body) => save.mutate({ params: { cleaningId: cleaning.id }, body }));
  const asksAgain = cleaner && cleaner.id !== cleaning.readerId;

  return (
    <FormSheet
      title={t('cleanings.detail.changeTime')}
      subtitle={asksAgain ? t('cleanings.detail.askedAgain', { name: nameOf(t, cleaner) }) : undefined}
      dirty={formState.isDirty}
      onClose={onClose}
      saving={save}
      onSubmit={submit}
    >
      <DateField control={control} name="day" label={t('cleanings.date')} min={localDay(now, timeZone)} />
      <TimeField control={control} name="time" label={t('cleanings.time')} />
      <ZoneNote cleaning={cleaning} />
      <DurationField
        control={control}
        name="durationMin"
        label={t('cleanings.detail.duration')}
        max={LONGEST_CLEANING}
      />
      {scheduledStart && checkoutAt && scheduledStart < new Date(checkoutAt) ? (
        <Callout role="alert" tone="amber" icon="warning">
          {t('cleanings.window.guestsStillIn', { when: format.dayTime(checkoutAt, timeZone) })}
        </Callout>
      ) : (
        scheduledStart && <MarginNote cleaning={cleaning} slot={{ scheduledStart, durationMin }} />
      )}
    </FormSheet>
  );
}
