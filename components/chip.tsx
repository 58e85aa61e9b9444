import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { type Ink, radius, size, space, themed } from './theme';
import { Touchable } from './touchable';

interface ChipProps extends Pick<ViewProps, 'aria-label' | 'onLayout'> {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** By default a checkbox where `selected` is given, and otherwise a button. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  iconTone?: Ink;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon,
  iconTone,
  trailingIcon,
  ...rest
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'primary' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      {...rest}
    >
      <Row justify="center" style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={iconTone ?? tone} />}
        <Text variant="small" weight={selected ? 'semibold' : 'regular'} tone={tone} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </Row>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Runs on to further lines instead of scrolling sideways. */
  wrap?: boolean;
  ref?: Ref<ScrollView>;
}

export function ChipRow({ children, wrap, ref }: ChipRowProps): ReactElement {
  const styles = useStyles();
  if (wrap)
    return (
      <Row wrap style={styles.wrapped}>
        {children}
      </Row>
    );
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themed(({ color, tones }) =>
  StyleSheet.create({
    target: { minHeight: size.target, minWidth: size.target, maxWidth: 280, justifyContent: 'center' },
    chip: {
      minHeight: 36,
      gap: 6,
      paddingHorizontal: 14,
      borderRadius: radius.round,
      backgroundColor: color.fill,
    },
    selected: { backgroundColor: tones.primary.tint },
    wrapped: { rowGap: 0 },
    // Chips scroll out to the screen's edge, through the padding around the row.
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
    scrolled: { gap: space.sm, paddingHorizontal: space.lg },
  }),
);
