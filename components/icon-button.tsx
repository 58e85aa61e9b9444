import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Badge } from './badge';
import { Icon, type IconName } from './icon';
import { type Ink, radius, size, themed, useInk } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'filled' | 'primary';
  tone?: Ink;
  /** Unread things behind the button. */
  count?: number;
  loading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'text',
  count = 0,
  loading,
  disabled,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useInk(variant === 'primary' ? 'onSolid' : tone);
  return (
    <Touchable
      aria-label={count > 0 ? t('common.withUnread', { label, count }) : label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant]]}
    >
      {loading ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    plain: {
      width: size.target,
      height: size.target,
      borderRadius: radius.round,
      alignItems: 'center',
      justifyContent: 'center',
    },
    filled: { backgroundColor: color.fill },
    primary: { backgroundColor: color.primary },
    badge: { position: 'absolute', top: -3, right: -2 },
  }),
);
