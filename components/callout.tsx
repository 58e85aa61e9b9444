import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { radius, space, type Tone, useTheme } from './theme';

interface CalloutProps {
  /** The sentence. */
  children: ReactNode;
  tone?: Tone;
  icon?: IconName;
  title?: string;
  /** A link under the sentence. */
  action?: ReactNode;
  role?: 'alert' | 'status';
}

export function Callout({
  children,
  tone = 'neutral',
  icon,
  title,
  action,
  role,
}: CalloutProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].soft;
  return (
    <Row role={role} align="flex-start" style={[styles.callout, { backgroundColor }]}>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Stack gap="xxs" align="flex-start" grow>
        {title ? (
          <Text variant="small" weight="semibold" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" tone={tone}>
          {children}
        </Text>
        {action}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { paddingHorizontal: space.md, paddingVertical: 10, borderRadius: radius.control },
});
