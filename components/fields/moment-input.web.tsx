import { type CSSProperties, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/utils/use-format';

import { Text } from '../text';
import { font, space, useTheme } from '../theme';
import { InputBox } from './input-box';
import type { MomentInputProps } from './moment-input-props';

/** Without a last day, a browser takes years of six digits. */
const LAST_DAY = '2099-12-31';

/** The browser's date or time input. It brings its own icon. */
export function MomentInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  invalid,
  compact,
}: MomentInputProps): ReactElement {
  const { color, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const format = useFormat();
  // The input writes in the browser's language, where 03/10 may be March or October. At rest, the app's words cover it.
  const cover = value && !focused && (mode === 'date' ? format.shortDate(value) : value);
  return (
    <InputBox invalid={invalid} compact={compact} focused={focused}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        min={min}
        max={max ?? (mode === 'date' ? LAST_DAY : undefined)}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...style, color: cover ? 'transparent' : color.text, colorScheme: scheme }}
      />
      {cover ? (
        <Text aria-hidden variant="lead" style={styles.cover}>
          {cover}
        </Text>
      ) : null}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', left: space.md, pointerEvents: 'none' },
});

const style: CSSProperties = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: `0 ${space.md}px 0 0`,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: font.regular,
  fontSize: 16,
};
