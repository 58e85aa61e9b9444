import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export function Logo({ size = 64 }: { size?: number }): ReactElement {
  return (
    <Image
      source={require('@/assets/splash-icon.png')}
      accessibilityLabel="Stayswept"
      style={{ width: size, height: size }}
    />
  );
}
