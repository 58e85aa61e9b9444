import { type CSSProperties, type ReactElement, useState } from 'react';

import { font, space, useTheme } from '../theme';
import { InputBox } from './input-box';
import type { MomentInputProps } from './moment-input-props';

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
  return (
    <InputBox invalid={invalid} compact={compact} focused={focused}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...style, color: color.text, colorScheme: scheme }}
      />
    </InputBox>
  );
}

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
