import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { SwitchRow } from '../switch-row';
import type { FieldProps } from './field';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: FieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow value={Boolean(field.value)} onChange={field.onChange} {...row} />;
}
