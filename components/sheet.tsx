import { type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmHost } from './confirm';
import { confirmDiscard } from './discard-guard';
import { IconButton } from './icon-button';
import { KeyboardSafe } from './keyboard-safe';
import { LayerDepth, useLayerTurn } from './layers';
import { Row, Stack } from './layout';
import { Text } from './text';
import { column, radius, space, themed } from './theme';
import { ToastHost } from './toast';

interface PanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned under the title: a search field, say. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Not scrolling, for a `List`. With a `header` it takes the full height, so that a search does not move it. */
  fill?: boolean;
}

interface SheetProps extends PanelProps {
  visible?: boolean;
  /** Something was typed, so closing asks first. */
  dirty?: boolean;
}

/** A bottom sheet. To open one over another, render it among the other's children. */
export function Sheet({ visible = true, ...rest }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...rest} /> : null;
}

function OpenSheet({ dirty, onClose, ...panel }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const depth = use(LayerDepth);
  if (!useLayerTurn()) return null;

  const close = async (): Promise<void> => {
    if (!dirty || (await confirmDiscard(t))) onClose();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={close}
    >
      <LayerDepth value={depth + 1}>
        <KeyboardSafe style={styles.scrim}>
          <Pressable accessible={false} tabIndex={-1} onPress={close} style={styles.outside} />
          <Panel {...panel} onClose={close} />
        </KeyboardSafe>
        <ToastHost />
        <ConfirmHost />
      </LayerDepth>
    </Modal>
  );
}

function Panel({ title, subtitle, onClose, children, header, footer, fill }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const translateY = useRise();
  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        fill && Boolean(header) && styles.tall,
        { paddingBottom, transform: [{ translateY }] },
      ]}
    >
      <Row align="flex-start" style={styles.titleBar}>
        <Stack gap="xxs" grow style={styles.titles}>
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      {header ? <View style={styles.header}>{header}</View> : null}
      {fill ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

/** The modal itself is not animated, so that iOS can present the next one at once. */
function useRise(): Animated.Value {
  const [offset] = useState(() => new Animated.Value(160));
  useEffect(() => {
    const rise = Animated.timing(offset, {
      toValue: 0,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [offset]);
  return offset;
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    scrim: { backgroundColor: color.scrim, overflow: 'hidden' },
    outside: { flexGrow: 1, minHeight: 64, outlineWidth: 0, outlineStyle: 'solid' },
    panel: {
      ...column,
      flexShrink: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: color.surface,
    },
    list: { flexGrow: 1, flexShrink: 1, minHeight: 120 },
    titles: { paddingVertical: 10 },
    tall: { height: '100%' },
    titleBar: {
      paddingLeft: space.xl,
      paddingRight: space.sm,
      paddingTop: space.md,
    },
    header: { paddingHorizontal: space.xl, paddingVertical: space.sm, gap: space.sm },
    content: { padding: space.xl, paddingTop: space.sm, gap: space.lg },
    footer: {
      paddingHorizontal: space.xl,
      paddingVertical: space.md,
      gap: space.sm,
      borderTopWidth: 1,
      borderTopColor: color.line,
    },
  }),
);
