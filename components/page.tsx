import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { column, space, themed } from './theme';
import { useBottomInset } from './use-bottom-inset';
import { useRefresh } from './use-refresh';

export interface PageProps {
  children: ReactNode;
  /**
   * `cards` are padded on grey, `sections` are white bands, and a `form` is padded on white. All three
   * scroll. `fill` does not: it is for a `List`, a navigator or another `Page`.
   */
  layout?: 'cards' | 'sections' | 'form' | 'fill';
  /** A `StatusStrip` or `Strip`, pinned at the top. */
  strip?: ReactNode;
  /** The next action, pinned at the foot. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
}

/** All of a screen below its header. Use it directly where the header is drawn further up. */
export function Page({
  children,
  layout = 'cards',
  strip,
  footer,
  onRefresh,
  scrollRef,
}: PageProps): ReactElement {
  const styles = useStyles();
  const clearOfHomeBar = { paddingBottom: useBottomInset() };
  const refreshControl = useRefresh(onRefresh);
  return (
    <View style={[styles.page, layout === 'form' && styles.white]}>
      {strip}
      {layout === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.scrolled, !footer && clearOfHomeBar]}
        >
          <View style={[column, styles.scrolled, styles[layout]]}>{children}</View>
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.footer, clearOfHomeBar]}>
          <View style={styles.actions}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: color.page },
    white: { backgroundColor: color.surface },
    scrolled: { flexGrow: 1 },
    fill: { flex: 1 },
    cards: { padding: space.lg, gap: space.md },
    sections: { paddingBottom: space.lg, gap: space.sm },
    form: { paddingHorizontal: space.lg, paddingVertical: space.xl, gap: space.lg },
    footer: { backgroundColor: color.surface, borderTopWidth: 1, borderTopColor: color.line },
    actions: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  }),
);
