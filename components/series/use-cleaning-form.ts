import { useEffect, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import type { Recurrence } from '@/contract/series/recurrence';
import { type PlannedCleaning, plannedCleaning } from '@/contract/series/shapes';
import { weekdayOf } from '@/utils/weeks';

import { useZodForm } from '../fields/use-zod-form';

export type Frequency = Recurrence['every'] | 'once';

export interface CleaningFormState {
  form: UseFormReturn<z.input<typeof plannedCleaning>, unknown, PlannedCleaning>;
  frequency: Frequency;
  setFrequency: (frequency: Frequency) => void;
  cleanerId: PlannedCleaning['cleanerId'];
}

/** The recurrence that a first day suggests. */
export function recurrenceFrom(day: string, every: Recurrence['every'], interval = 1): Recurrence {
  return every === 'week'
    ? { every, interval, weekdays: [weekdayOf(day)] }
    : { every, dayOfMonth: Number(day.slice(-2)) };
}

/** The recurrence for a new first day. Days that were chosen by hand stay. */
function following(recurrence: Recurrence, formerDay: string, day: string): Recurrence {
  if (recurrence.every === 'month') {
    return recurrence.dayOfMonth === Number(formerDay.slice(-2)) ? recurrenceFrom(day, 'month') : recurrence;
  }
  const suggested = recurrence.weekdays.every((weekday) => weekday === weekdayOf(formerDay));
  return suggested ? recurrenceFrom(day, 'week', recurrence.interval) : recurrence;
}

export function useCleaningForm(initial: PlannedCleaning): CleaningFormState {
  const form = useZodForm(plannedCleaning, initial);
  const { control, getValues, setValue } = form;
  const [day, recurrence, cleanerId] = useWatch({ control, name: ['day', 'recurrence', 'cleanerId'] });
  const frequency = recurrence?.every ?? 'once';

  const lastWholeDay = useRef(initial.day);
  useEffect(() => {
    if (!plannedCleaning.shape.day.safeParse(day).success) return;
    const current = getValues('recurrence');
    if (current) setValue('recurrence', following(current, lastWholeDay.current, day));
    lastWholeDay.current = day;
  }, [day, getValues, setValue]);

  const setFrequency = (chosen: Frequency): void => {
    if (chosen === frequency) return;
    const change =
      chosen === 'once'
        ? { recurrence: null, lastDay: null }
        : { recurrence: recurrenceFrom(lastWholeDay.current, chosen) };
    // A reset, because the fields of one kind of recurrence must not linger under another.
    form.reset({ ...getValues(), ...change }, { keepDefaultValues: true });
  };
  return { form, frequency, setFrequency, cleanerId };
}
