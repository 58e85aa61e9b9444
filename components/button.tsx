import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type Ink, radius, size, space, themed, useInk } from './theme';
import { Touchable } from './touchable';

const INKS = {
  primary: 'onSolid',
  secondary: 'secondary',
  tinted: 'primary',
  outline: 'secondary',
  link: 'link',
  danger: 'onSolid',
  dangerLink: 'red',
} satisfies Record<string, Ink>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof INKS;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** 44 high, for cards and rows. */
  compact?: boolean;
  /** Where several buttons share a label, says which one this is. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading,
  disabled,
  compact,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const tone = INKS[variant];
  const color = useInk(tone);
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.button, compact && styles.compact, styles[variant], style]}
      {...rest}
    >
      {loading ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text
        variant={compact || variant === 'link' || variant === 'dangerLink' ? 'body' : 'lead'}
        weight="semibold"
        tone={tone}
        center
      >
        {label}
      </Text>
    </Touchable>
  );
}

const bare = { minHeight: size.target, paddingHorizontal: 0 };

const useStyles = themed(({ color, tones }) =>
  StyleSheet.create({
    button: {
      minHeight: size.control,
      minWidth: size.target,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      paddingHorizontal: space.md,
      paddingVertical: space.xxs,
      borderRadius: radius.control,
    },
    compact: { minHeight: size.target },
    primary: { backgroundColor: color.primary },
    secondary: { backgroundColor: color.fill },
    tinted: { backgroundColor: tones.primary.tint },
    outline: { backgroundColor: color.surface, borderWidth: 1, borderColor: color.border },
    danger: { backgroundColor: tones.red.solid },
    link: bare,
    dangerLink: bare,
  }),
);
