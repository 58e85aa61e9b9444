import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { font, type Ink, typeScale, useInk } from './theme';

type Variant = keyof typeof typeScale;

interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: Ink;
  weight?: keyof typeof font;
  center?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
  struck?: boolean;
}

const HEADINGS: Variant[] = ['display', 'title', 'heading'];

export function Text({
  variant = 'body',
  tone = 'text',
  weight,
  center,
  grow,
  struck,
  style,
  ...rest
}: TextProps): ReactElement {
  const color = useInk(tone);
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        variants[variant],
        { color },
        weight && { fontFamily: font[weight] },
        center && styles.center,
        grow && styles.grow,
        struck && styles.struck,
        style,
      ]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
