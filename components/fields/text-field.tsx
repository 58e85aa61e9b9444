import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './input';

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onChangeText,
  ...input
}: FieldProps<Values, Output> & InputProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const type = (text: string): void => {
    onChange(text);
    onChangeText?.(text);
  };
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={type}
        onBlur={onBlur}
        invalid={fieldState.invalid}
        {...input}
      />
    </Field>
  );
}
