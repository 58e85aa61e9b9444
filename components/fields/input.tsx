import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { font, size, space, useTheme } from '../theme';
import { InputBox, type InputBoxProps } from './input-box';

export interface InputProps extends TextInputProps, InputBoxProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text box that is bound to no form. */
export function Input({
  icon,
  invalid,
  compact,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...rest
}: InputProps): ReactElement {
  const { color, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const tall = rest.multiline && !compact;
  return (
    <InputBox icon={tall ? undefined : icon} invalid={invalid} compact={compact} focused={focused}>
      {leading}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={color.muted}
        keyboardAppearance={scheme}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, tall && styles.tall, { color: color.text }, style]}
        {...rest}
      />
      {trailing}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: size.target,
    paddingLeft: 0,
    paddingRight: space.md,
    paddingVertical: 10,
    fontFamily: font.regular,
    fontSize: 16,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
