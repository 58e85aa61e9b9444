import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './text';
import { radius, themed } from './theme';

interface BadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** A red count of unread things. Nothing shows at zero. */
export function Badge({ count, style }: BadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tiny" tone="onSolid" maxFontSizeMultiplier={1.2} numberOfLines={1} center>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themed(({ tones }) =>
  StyleSheet.create({
    badge: {
      minWidth: 18,
      paddingHorizontal: 5,
      paddingVertical: 1,
      borderRadius: radius.round,
      backgroundColor: tones.red.solid,
    },
  }),
);
