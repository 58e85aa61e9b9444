import { type ReactElement, type TouchEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type RefreshControlProps, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from './icon-button';
import { size, space } from './theme';

/** How far the button has come down when letting go refreshes. It moves half as far as the finger. */
const PULLED = 56;
const MARGIN = size.target + space.lg;

/**
 * react-native-web's own control does nothing. This one wraps the scroll view as that one does: a finger pulls
 * its button down. For a mouse the button stands beside the column, or in a corner where there is no room.
 */
export function RefreshControl({ refreshing, onRefresh, children }: RefreshControlProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useWindowDimensions().width >= size.column + 2 * MARGIN;
  const pulledFrom = useRef(Infinity);
  const [pull, setPull] = useState(0);

  const start = (event: TouchEvent): void => {
    const scroller = event.currentTarget.firstElementChild;
    // React also hands up the touches on a sheet, which lies elsewhere in the document.
    const isAtTop = scroller?.scrollTop === 0 && event.nativeEvent.composedPath().includes(scroller);
    pulledFrom.current = isAtTop ? heightOf(event) : Infinity;
  };
  const pullAt = (event: TouchEvent): number =>
    Math.min(PULLED, Math.max(0, heightOf(event) - pulledFrom.current) / 2);
  const end = (event: TouchEvent): void => {
    if (pullAt(event) === PULLED && !refreshing) onRefresh?.();
    setPull(0);
  };

  const lowered = refreshing ? PULLED : pull;
  const standing = isWide ? styles.beside : navigator.maxTouchPoints === 0 && styles.corner;
  return (
    <div
      style={frame}
      onTouchStart={start}
      onTouchMove={(event) => setPull(pullAt(event))}
      onTouchEnd={end}
      onTouchCancel={() => setPull(0)}
    >
      {children}
      {(standing || lowered > 0) && (
        <View style={[styles.button, standing || [styles.pulled, { top: lowered - size.target }]]}>
          <IconButton
            icon="refresh"
            variant="filled"
            tone={pull === PULLED ? 'link' : 'secondary'}
            label={t('common.refresh')}
            loading={refreshing}
            onPress={() => onRefresh?.()}
          />
        </View>
      )}
    </div>
  );
}

function heightOf({ changedTouches }: TouchEvent): number {
  return changedTouches.item(0).clientY;
}

const frame = { position: 'relative', display: 'flex', flex: 'auto', overflow: 'hidden' } as const;

const styles = StyleSheet.create({
  button: { position: 'absolute' },
  corner: { right: space.xs, bottom: space.xs },
  pulled: { left: '50%', marginLeft: -size.target / 2 },
  beside: { top: space.lg, left: '50%', marginLeft: size.column / 2 + space.sm },
});
