import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useFormat } from '@/utils/use-format';

import { useTheme } from '../theme';
import { ChooseButton } from './chosen-value';
import type { MomentInputProps } from './moment-input-props';
import { WheelSheet } from './wheel-sheet';

// The pickers deal in moments on the phone's clock. Times sit on a day when no clock changes.
const MODES = {
  date: {
    pattern: 'yyyy-MM-dd',
    toDate: (day: string | null) => (day ? parseISO(`${day}T12:00`) : new Date()),
  },
  time: { pattern: 'HH:mm', toDate: (time: string | null) => parseISO(`2024-01-10T${time ?? '10:00'}`) },
};

/** The phone's own date or time picker, bound to no form. */
export function MomentInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  ...box
}: MomentInputProps): ReactElement {
  const format = useFormat();
  const { color, scheme } = useTheme();
  const [sheetOpen, setSheetOpen] = useState(false);
  const initial = MODES[mode].toDate(value ?? min ?? null);
  const choose = (date: Date): void => onChange(lightFormat(date, MODES[mode].pattern));
  const limits = {
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(`${max}T23:59`) : undefined,
  };

  const open = (): void => {
    if (Platform.OS === 'ios') setSheetOpen(true);
    else
      DateTimePickerAndroid.open({
        mode,
        value: initial,
        is24Hour: true,
        onValueChange: (_, date) => choose(date),
        ...limits,
      });
  };

  return (
    <>
      <ChooseButton
        label={label}
        shown={value && mode === 'date' ? format.shortDate(value) : (value ?? undefined)}
        onPress={open}
        {...box}
      />
      {sheetOpen && (
        <WheelSheet title={label} initial={initial} onChoose={choose} onClose={() => setSheetOpen(false)}>
          {(turnedTo, turn) => (
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={turnedTo}
              onValueChange={(_, date) => turn(date)}
              locale={format.locale}
              themeVariant={scheme}
              accentColor={color.link}
              style={styles.picker}
              {...limits}
            />
          )}
        </WheelSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
