import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Button } from './button';
import { LayerDepth, useIsTopLayer } from './layers';
import { Stack } from './layout';
import { Text } from './text';
import { radius, space, themed } from './theme';

interface Question {
  title: string;
  message?: string;
  /** Names the action: "Delete task", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const useAsked = create<{ question?: Question; resolve?: (agreed: boolean) => void }>(() => ({}));

function answer(agreed: boolean): void {
  useAsked.getState().resolve?.(agreed);
  useAsked.setState({}, true);
}

/** Asks in a dialog, and resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useAsked.setState({ question, resolve }));
}

export function ConfirmHost(): ReactElement | null {
  const { question } = useAsked();
  const inSheet = use(LayerDepth) > 0;
  if (!useIsTopLayer() || !question) return null;
  // An answer often closes the sheet too, and iOS cannot dismiss two modals at once.
  if (inSheet && Platform.OS === 'ios') return <Dialog {...question} />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={() => answer(false)}
    >
      <Dialog {...question} />
    </Modal>
  );
}

function Dialog({ title, message, confirmLabel, cancelLabel, danger }: Question): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="alertdialog" aria-modal accessibilityViewIsModal aria-label={title} style={styles.scrim}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <Stack gap="sm" tabIndex={-1} style={styles.words}>
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          {message ? <Text tone="secondary">{message}</Text> : null}
        </Stack>
        <Stack gap="sm">
          <Button variant={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={() => answer(true)} />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => answer(false)}
          />
        </Stack>
      </ScrollView>
    </View>
  );
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    scrim: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      padding: space.xl,
      backgroundColor: color.scrim,
    },
    dialog: {
      flexGrow: 0,
      width: '100%',
      maxWidth: 380,
      maxHeight: '85%',
      borderRadius: radius.sheet,
      backgroundColor: color.surface,
    },
    content: { padding: space.xl, gap: space.xl },
    // In a browser the words take the first focus, so that a stray Enter confirms nothing.
    words: { outlineWidth: 0, outlineStyle: 'solid' },
  }),
);
