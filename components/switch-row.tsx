import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';

import type { IconName } from './icon';
import { ListRow } from './list-row';
import { useTheme } from './theme';

interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, hint, icon, value, onChange, disabled }: SwitchRowProps): ReactElement {
  const { color } = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={hint}
      icon={icon}
      action={
        <Switch
          // A phone's switch does not read `aria-label`.
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: color.border, true: color.primary }}
          thumbColor={color.onSolid}
          // The browser's switch is small, and teal when on, unless told otherwise.
          {...Platform.select({ web: { activeThumbColor: color.onSolid, style: { height: 26 } } })}
        />
      }
    />
  );
}
