import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { type Space, space, themed } from './theme';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: StackProps): ReactElement {
  return (
    <View
      style={[{ gap: space[gap], alignItems: align, justifyContent: justify }, grow && styles.grow, style]}
      {...rest}
    />
  );
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  return <Stack gap="sm" align="center" style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

/** Buttons or fields side by side, each as wide as the others. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row align="stretch">
      {Children.map(children, (child) => child && <View style={styles.grow}>{child}</View>)}
    </Row>
  );
}

export function Divider(): ReactElement {
  return <View style={useDividerStyle()} />;
}

const useDividerStyle = themed(({ color }) => ({
  height: StyleSheet.hairlineWidth,
  backgroundColor: color.line,
}));

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
