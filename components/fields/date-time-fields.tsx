import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Field, type FieldProps } from './field';
import { MomentInput } from './moment-input';
import type { MomentInputProps } from './moment-input-props';

type DayLimits = Pick<MomentInputProps, 'min' | 'max'>;

/** Its value is a calendar day, `2027-03-10`, so no time zone is involved. */
export function DateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & DayLimits,
): ReactElement {
  return <MomentField mode="date" icon="calendar-outline" {...props} />;
}

/** Its value is a time on a clock, `11:00`. */
export function TimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  return <MomentField mode="time" icon="time-outline" {...props} />;
}

function MomentField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...input
}: FieldProps<Values, Output> & DayLimits & Pick<MomentInputProps, 'mode'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={input.label} hint={hint} error={fieldState.error?.message}>
      <MomentInput
        value={field.value || null}
        onChange={field.onChange}
        invalid={fieldState.invalid}
        {...input}
      />
    </Field>
  );
}
