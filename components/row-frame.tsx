import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { Row } from './layout';
import { size, space } from './theme';
import { Touchable } from './touchable';

interface RowFrameProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'disabled'> {
  children: ReactNode;
  onPress?: () => unknown;
  action?: ReactNode;
  /** For rows that their section already spaces. */
  tight?: boolean;
}

/** What all rows share. The action sits beside the pressable part, since buttons cannot nest. */
export function RowFrame({ children, onPress, action, tight, ...rest }: RowFrameProps): ReactElement {
  const style = [styles.main, !tight && styles.roomy];
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={[styles.target, style]} {...rest}>
          {children}
        </Touchable>
      ) : (
        <View style={style}>{children}</View>
      )}
      {action ? (
        <Row gap="none" style={styles.action}>
          {action}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  target: { minHeight: size.target },
  roomy: { minHeight: size.control, paddingVertical: space.sm },
  action: { maxWidth: '50%' },
});
