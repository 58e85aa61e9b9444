import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../icon';
import { radius, themed } from '../theme';
import { Touchable } from '../touchable';
import type { Viewable } from './viewable';

interface ThumbnailProps {
  item: Viewable;
  /** Says what it shows, for screen readers. */
  label: string;
  onPress: () => void;
  /** For another size than 64 points. */
  style?: StyleProp<ViewStyle>;
}

/** A small square of a photo or a video. An icon stands in until the picture has loaded, or if it cannot. */
export function Thumbnail({ item, label, onPress, style }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tile, style]}>
      <Icon name={item.kind === 'video' ? 'play-circle' : 'image-outline'} size={26} tone="cyan" />
      {item.thumbnailUri ? (
        <Image
          // A signed address changes, and the picture behind it does not.
          source={{ uri: item.thumbnailUri, cacheKey: `${item.key}.thumbnail` }}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Touchable>
  );
}

const useStyles = themed(({ tones }) =>
  StyleSheet.create({
    tile: {
      width: 64,
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.control,
      backgroundColor: tones.cyan.tint,
    },
  }),
);
