import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { radius, type Tone, useTheme } from './theme';

interface AvatarProps {
  /** Without letters (an invited number, a former member) the avatar is a grey figure. */
  name: string | null | undefined;
  photoUrl?: string | null;
  size?: number;
}

const TONES: Tone[] = ['primary', 'cyan', 'violet', 'green', 'amber'];

function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

function toneOf(name: string): Tone {
  const sum = [...name].reduce((total, letter, place) => total + letter.charCodeAt(0) * (place + 1), 0);
  return TONES[sum % TONES.length] ?? 'primary';
}

export function Avatar({ name, photoUrl, size = 44 }: AvatarProps): ReactElement {
  const initials = initialsOf(name ?? '');
  const backgroundColor = useTheme().tones[name && initials ? toneOf(name) : 'neutral'].solid;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <Text
          weight="semibold"
          tone="onSolid"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} tone="onSolid" />
      )}
      {photoUrl ? <Image source={photoUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
