import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { ListRow } from '../list-row';
import { Stepper, type StepperRange } from '../stepper';
import { Field, type FieldProps } from './field';

export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  icon,
  ...range
}: FieldProps<Values, Output> & StepperRange): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message}>
      <ListRow
        title={label}
        subtitle={hint}
        icon={icon}
        trailing={<Stepper label={label} value={field.value ?? 0} onChange={field.onChange} {...range} />}
      />
    </Field>
  );
}
