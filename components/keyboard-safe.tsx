import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface KeyboardSafeProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Shrinks to the space above the keyboard. Edge-to-edge Android, like iOS, does not resize the window. */
export function KeyboardSafe({ children, style }: KeyboardSafeProps): ReactElement {
  const frame = useRef<View>(null);
  // A banner may stand above the screen, and KeyboardAvoidingView only knows its place in its parent.
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      onLayout={() => frame.current?.measureInWindow((_, y) => setTop(Math.max(0, y)))}
      style={[styles.fill, style]}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
