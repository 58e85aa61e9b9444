import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardSafe } from '../keyboard-safe';
import { Stack } from '../layout';
import { radius, size, space, themed } from '../theme';
import { SignInHero } from './sign-in-hero';

/** The first screen's frame: a form on a white panel, under the hero. */
export function SignInFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useWindowDimensions().width > size.column;
  const scroller = useRef<ScrollView>(null);

  return (
    <KeyboardSafe style={[styles.frame, { paddingTop: top }]}>
      <ScrollView
        ref={scroller}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        // When the keyboard takes room, the hero gives way and the form stays in view.
        onLayout={() => scroller.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.content}
      >
        <View style={wide ? styles.centred : styles.content}>
          <SignInHero />
          <Stack gap="lg" style={[styles.panel, wide ? styles.card : { paddingBottom: space.xl + bottom }]}>
            {children}
          </Stack>
        </View>
      </ScrollView>
    </KeyboardSafe>
  );
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    frame: { backgroundColor: color.primary },
    content: { flexGrow: 1, justifyContent: 'center' },
    centred: { width: 440, alignSelf: 'center', paddingBottom: space.xl },
    panel: {
      padding: space.xl,
      paddingTop: 28,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: color.surface,
    },
    card: { borderRadius: radius.sheet },
  }),
);
