import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CheckMark } from './check-mark';
import { Divider } from './layout';
import { radius, space, themed } from './theme';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Makes a pressable card a checkbox, for choosing several. */
  selected?: boolean;
  /** Buttons go here, outside the pressable part. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, onLongPress, selected, footer, style }: CardProps): ReactElement {
  const styles = useStyles();
  const bodyStyle = [styles.body, Boolean(footer) && styles.aboveFooter];
  return (
    <View style={[styles.card, selected && styles.selected, style]}>
      {onPress ? (
        <Touchable
          role={selected === undefined ? 'button' : 'checkbox'}
          aria-checked={selected}
          onPress={onPress}
          onLongPress={onLongPress}
          style={bodyStyle}
        >
          {children}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      {selected !== undefined && (
        <View style={styles.mark}>
          <CheckMark checked={selected} square />
        </View>
      )}
    </View>
  );
}

/** A card of rows (`ListRow`, `CheckRow`, `SwitchRow`) with a line between them. */
export function RowsCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.rows]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    card: {
      backgroundColor: color.surface,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: color.line,
    },
    selected: { borderColor: color.link, boxShadow: `0 0 0 1px ${color.link}` },
    mark: {
      position: 'absolute',
      top: -6,
      left: -6,
      borderRadius: radius.small,
      backgroundColor: color.surface,
      pointerEvents: 'none',
    },
    body: { padding: space.lg, gap: space.sm },
    aboveFooter: { paddingBottom: space.md },
    footer: { paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.sm },
    rows: { paddingHorizontal: space.lg, paddingVertical: space.xxs },
  }),
);
