import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { Stack } from './layout';
import { RowFrame } from './row-frame';
import { Text } from './text';

interface InfoRowProps {
  icon: IconName;
  caption: string;
  value: string;
  onPress?: () => unknown;
  action?: ReactNode;
  /** Notes under the value. */
  children?: ReactNode;
}

/** One fact of a detail screen: a grey caption over its value. */
export function InfoRow({ icon, caption, value, onPress, action, children }: InfoRowProps): ReactElement {
  return (
    <RowFrame onPress={onPress} action={action} tight>
      <Icon name={icon} />
      <Stack gap="none" grow>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
        <Text>{value}</Text>
        {children}
      </Stack>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </RowFrame>
  );
}
