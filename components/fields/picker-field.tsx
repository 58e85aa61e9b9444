import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { ChooseButton, ChosenValue } from './chosen-value';
import { Field, type FieldProps } from './field';
import type { InputBoxProps } from './input-box';
import { WheelSheet } from './wheel-sheet';

interface Options {
  options: readonly { value: string | number | null; label: string }[];
}

/** The pickers deal in positions, since a browser's would turn every value into text. */
interface PickerProps extends Options, InputBoxProps {
  label: string;
  /** -1 while nothing is chosen. */
  position: number;
  onChoose: (position: number) => void;
}

export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  icon,
  options,
}: FieldProps<Values, Output> & Options): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : MenuPicker;
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PlatformPicker
        label={label}
        icon={icon}
        invalid={fieldState.invalid}
        options={options}
        position={options.findIndex((option) => option.value === field.value)}
        onChoose={(position) => field.onChange(options[position]?.value ?? null)}
      />
    </Field>
  );
}

function itemsOf(options: Options['options']): ReactElement[] {
  return options.map((option, position) => (
    <Picker.Item key={String(option.value)} label={option.label} value={position} />
  ));
}

function WheelPicker({ label, options, position, onChoose, ...box }: PickerProps): ReactElement {
  const { color } = useTheme();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ChooseButton label={label} shown={options[position]?.label} onPress={() => setOpen(true)} {...box} />
      {open && (
        <WheelSheet
          title={label}
          initial={Math.max(0, position)}
          onChoose={onChoose}
          onClose={() => setOpen(false)}
        >
          {(turnedTo, turn) => (
            <Picker
              selectedValue={turnedTo}
              onValueChange={(_, index) => turn(index)}
              itemStyle={{ color: color.text }}
            >
              {itemsOf(options)}
            </Picker>
          )}
        </WheelSheet>
      )}
    </>
  );
}

/** Android's and the browser's pickers open their own menu. They lie unseen over the box and take its taps. */
function MenuPicker({ label, options, position, onChoose, ...box }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <View aria-hidden>
        <ChosenValue shown={options[position]?.label} focused={focused} {...box} />
      </View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={position}
        onValueChange={(chosen) => onChoose(Number(chosen))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.unseen}
      >
        {position < 0 && <Picker.Item label={t('common.choose')} value={-1} enabled={false} />}
        {itemsOf(options)}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  // Not quite 0, at which Android's screen reader would skip it.
  unseen: { position: 'absolute', width: '100%', height: '100%', opacity: 0.002, fontSize: 16 },
});
