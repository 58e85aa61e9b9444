import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Stack } from './layout';
import { RowFrame } from './row-frame';
import { Text } from './text';
import type { Tone } from './theme';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Puts the icon on a tile of this tone. */
  tone?: Tone;
  /** In place of an icon: an avatar, say. */
  leading?: ReactNode;
  /** A pill or a value. Anything that can be tapped goes in `action`. */
  trailing?: ReactNode;
  action?: ReactNode;
  onPress?: () => unknown;
  /** Shown by default on a pressable row without an action. */
  chevron?: boolean;
  danger?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  chevron,
  danger,
  ...frame
}: ListRowProps): ReactElement {
  return (
    <RowFrame {...frame}>
      {leading}
      {icon &&
        (tone ? (
          <IconTile icon={icon} tone={tone} />
        ) : (
          <Icon name={icon} size={22} tone={danger ? 'red' : 'muted'} />
        ))}
      <Stack gap="none" grow>
        <Text weight={subtitle ? 'semibold' : 'medium'} tone={danger ? 'red' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {trailing}
      {(chevron ?? (frame.onPress && !frame.action)) && <Icon name="chevron-forward" size={18} />}
    </RowFrame>
  );
}
