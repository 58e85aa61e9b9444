import type { ReactElement, ReactNode } from 'react';

import { CheckMark } from './check-mark';
import { Stack } from './layout';
import { RowFrame } from './row-frame';
import { Text } from './text';

interface CheckRowProps {
  label: string;
  hint?: string | null;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** `radio` is one choice of several. A `task` turns green and fades once ticked. */
  kind?: 'checkbox' | 'radio' | 'task';
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A button beside the row. */
  action?: ReactNode;
  disabled?: boolean;
}

export function CheckRow({
  label,
  hint,
  checked,
  onChange,
  kind = 'checkbox',
  leading,
  trailing,
  ...frame
}: CheckRowProps): ReactElement {
  return (
    <RowFrame
      role={kind === 'radio' ? 'radio' : 'checkbox'}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      {...frame}
    >
      <CheckMark
        checked={checked}
        tone={kind === 'task' ? 'green' : 'primary'}
        square={kind === 'checkbox'}
      />
      {leading}
      <Stack gap="none" grow>
        <Text tone={kind === 'task' && checked ? 'muted' : 'text'}>{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {trailing}
    </RowFrame>
  );
}
