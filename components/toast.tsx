import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Icon } from './icon';
import { useIsTopLayer } from './layers';
import { Row } from './layout';
import { Text } from './text';
import { radius, size, space, themed } from './theme';
import { Touchable } from './touchable';

interface ToastOptions {
  undo?: () => unknown;
  retry?: () => unknown;
  /** Says that something failed. */
  error?: boolean;
}

const BRIEF_MS = 4000;
const LONG_MS = 8000;
/** Clears a tab bar or a pinned button. */
const LIFT = 96;

const useToast = create<{ shown?: ToastOptions & { message: string } }>(() => ({}));

/** One for all hosts, or each sheet that opens or closes would start the wait again. */
let timer: ReturnType<typeof setTimeout> | undefined;

export function toast(message: string, options: ToastOptions = {}): void {
  useToast.setState({ shown: { message, ...options } });
  clearTimeout(timer);
  timer = setTimeout(dismiss, options.undo || options.error ? LONG_MS : BRIEF_MS);
  AccessibilityInfo.announceForAccessibility(message);
}

function dismiss(): void {
  useToast.setState({ shown: undefined });
}

export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const onTop = useIsTopLayer();
  const shown = useToast((state) => (onTop ? state.shown : undefined));

  if (!shown) return null;
  const action = shown.undo ?? shown.retry;
  const act = (): void => {
    dismiss();
    action?.();
  };
  return (
    <View style={[styles.place, { bottom: bottom + LIFT }]}>
      <Row role={shown.error ? 'alert' : 'status'} style={[styles.toast, shown.error && styles.error]}>
        <Row style={styles.words}>
          <Icon name={shown.error ? 'alert-circle' : 'checkmark-circle'} tone="onSolid" />
          <Text variant="small" weight="medium" tone="onSolid">
            {shown.message}
          </Text>
        </Row>
        {action && (
          <Touchable onPress={act} style={styles.action}>
            <Text variant="small" weight="bold" tone="onSolid">
              {t(shown.undo ? 'common.undo' : 'common.retry')}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const useStyles = themed(({ color, tones }) =>
  StyleSheet.create({
    place: {
      position: 'absolute',
      left: space.lg,
      right: space.lg,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      maxWidth: '100%',
      paddingHorizontal: space.lg,
      borderRadius: radius.control,
      backgroundColor: color.slate,
      pointerEvents: 'box-none',
    },
    error: { backgroundColor: tones.red.solid },
    words: { flexShrink: 1, maxWidth: size.column, paddingVertical: space.md, pointerEvents: 'none' },
    action: {
      minHeight: size.target,
      minWidth: size.target,
      paddingLeft: space.sm,
      justifyContent: 'center',
    },
  }),
);
