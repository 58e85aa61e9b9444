import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_WEEKS_APART } from '@/contract/series/recurrence';
import { shiftDay } from '@/contract/time';

import { DateField } from '../fields/date-time-fields';
import { Field } from '../fields/field';
import { PickerField } from '../fields/picker-field';
import { StepperField } from '../fields/stepper-field';
import { SwitchRow } from '../switch-row';
import type { CleaningFormState } from './use-cleaning-form';
import { WeekdayPicker } from './weekday-picker';

type Props = Pick<CleaningFormState, 'form'>;

const SUGGESTED_LENGTH_DAYS = 90;

/** On which days a recurring cleaning comes, and until when. */
export function RecurrenceFields({ form, today }: Props & { today: string }): ReactElement | null {
  const { t } = useTranslation();
  const { control } = form;
  const [recurrence, day, lastDay] = useWatch({ control, name: ['recurrence', 'day', 'lastDay'] });
  const [ends, setEnds] = useState(Boolean(lastDay));
  if (!recurrence) return null;

  const switchEnd = (on: boolean): void => {
    setEnds(on);
    form.setValue('lastDay', on ? shiftDay(day || today, SUGGESTED_LENGTH_DAYS) : null, {
      shouldDirty: true,
    });
  };
  return (
    <>
      {recurrence.every === 'week' ? (
        <WeeklyFields form={form} />
      ) : (
        <StepperField
          control={control}
          name="recurrence.dayOfMonth"
          label={t('series.form.dayOfMonth')}
          hint={recurrence.dayOfMonth > 28 ? t('series.form.shortMonths') : undefined}
          min={1}
          max={31}
        />
      )}
      <SwitchRow label={t('series.form.ends')} value={ends} onChange={switchEnd} />
      {ends && (
        <DateField control={control} name="lastDay" label={t('series.form.lastDay')} min={day || today} />
      )}
    </>
  );
}

function WeeklyFields({ form: { control } }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'recurrence.weekdays' });
  const intervals = Array.from({ length: MAX_WEEKS_APART }, (_, index) => index + 1);
  return (
    <>
      <Field label={t('series.form.weekdays')} error={fieldState.error?.message}>
        <WeekdayPicker value={field.value} onChange={field.onChange} />
      </Field>
      <PickerField
        control={control}
        name="recurrence.interval"
        icon="repeat"
        label={t('series.form.interval')}
        options={intervals.map((count) => ({ value: count, label: t('series.short.weekly', { count }) }))}
      />
    </>
  );
}
