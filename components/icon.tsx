import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type Ink, useInk } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
  /** For a colour that a navigator hands over. */
  color?: string;
  /** Only for an icon that no text beside it explains. */
  label?: string;
}

export function Icon({ name, size = 20, tone = 'muted', color, label }: IconProps): ReactElement {
  const ink = useInk(tone);
  return (
    <Ionicons
      name={name}
      size={size}
      color={color ?? ink}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
