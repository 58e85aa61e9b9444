import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../icon';
import { Row } from '../layout';
import { radius, size, space, themed } from '../theme';

export interface InputBoxProps {
  icon?: IconName;
  invalid?: boolean;
  /** 44 high, for search and chat. */
  compact?: boolean;
}

/** The outline that every kind of input sits in. */
export function InputBox({
  icon,
  invalid,
  compact,
  focused,
  children,
}: InputBoxProps & { focused?: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Row
      style={[styles.box, compact && styles.compact, focused && styles.focused, invalid && styles.invalid]}
    >
      {icon && <Icon name={icon} />}
      {children}
    </Row>
  );
}

const useStyles = themed(({ color, tones }) =>
  StyleSheet.create({
    box: {
      minHeight: size.control,
      paddingLeft: space.md,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: color.border,
      backgroundColor: color.page,
    },
    compact: { minHeight: size.target, borderColor: color.line },
    focused: { borderColor: color.link, boxShadow: `0 0 0 3px ${tones.primary.tint}` },
    invalid: { borderColor: tones.red.solid, boxShadow: `0 0 0 3px ${tones.red.soft}` },
  }),
);
