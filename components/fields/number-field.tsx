import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { readNumber } from '@/utils/read-number';
import { useFormat } from '@/utils/use-format';

import { Text } from '../text';
import { space } from '../theme';
import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './input';

interface NumberOptions extends Pick<InputProps, 'placeholder' | 'autoFocus' | 'onSubmitEditing'> {
  unit?: string;
}

/** Text that is no number stays text, so that the form's shape refuses it and the error can say why. */
function valueOf(typed: string): number | string | null {
  if (typed.trim() === '') return null;
  const reading = readNumber(typed);
  return typeof reading === 'number' ? reading : typed;
}

/** Its value is a number, or null while it is empty. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  unit,
  ...input
}: FieldProps<Values, Output> & NumberOptions): ReactElement {
  const format = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState('');
  const setByForm = typeof value === 'number' ? format.editableNumber(value) : (value ?? '');
  const type = (text: string): void => {
    setTyped(text);
    onChange(valueOf(text));
  };
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        inputMode="decimal"
        value={valueOf(typed) === value ? typed : setByForm}
        onChangeText={type}
        onBlur={onBlur}
        invalid={fieldState.invalid}
        trailing={
          unit ? (
            <Text tone="muted" numberOfLines={1} style={styles.unit}>
              {unit}
            </Text>
          ) : null
        }
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  unit: { maxWidth: '45%', marginRight: space.md },
});
