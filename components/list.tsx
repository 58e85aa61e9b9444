import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Divider, Stack } from './layout';
import { Text } from './text';
import { column, space } from './theme';
import { useBottomInset } from './use-bottom-inset';
import { useRefresh } from './use-refresh';

/** The part of an infinite query's result that a list needs. */
interface Paging {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage: () => unknown;
}

interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** The heading that an item stands under. Items of one section must be adjacent. */
  sectionOf?: (item: Item) => string | undefined;
  /** `cards` stand apart, and `rows` have a line between them. */
  layout?: 'cards' | 'rows';
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  onRefresh?: () => unknown;
  paging?: Paging;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualised list. It scrolls by itself, so its screen has `layout="fill"`. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  sectionOf,
  layout = 'cards',
  header,
  footer,
  empty,
  onRefresh,
  paging,
  ref,
}: ListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useRefresh(onRefresh);
  const paddingBottom = useBottomInset() + space.sm;

  const headingAbove = (item: Item, index: number): string | undefined => {
    const previous = items[index - 1];
    const heading = sectionOf?.(item);
    return previous !== undefined && sectionOf?.(previous) === heading ? undefined : heading;
  };
  const loadMore = (): void => {
    if (paging?.hasNextPage && !paging.isFetchingNextPage && !paging.isFetchNextPageError)
      paging.fetchNextPage();
  };

  return (
    <FlatList
      ref={ref}
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => {
        const heading = headingAbove(item, index);
        return (
          <View>
            {heading ? (
              <Text variant="heading" style={styles.heading}>
                {heading}
              </Text>
            ) : null}
            {renderItem(item, index)}
          </View>
        );
      }}
      ItemSeparatorComponent={layout === 'rows' ? Divider : Gap}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={
        <Stack style={styles.footer}>
          {paging?.hasNextPage && (
            <Button
              variant="link"
              label={t('common.showMore')}
              loading={paging.isFetchingNextPage}
              onPress={paging.fetchNextPage}
            />
          )}
          {footer}
        </Stack>
      }
      onEndReached={loadMore}
      refreshControl={refreshControl}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles[layout], { paddingBottom }]}
    />
  );
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1 },
  cards: { paddingHorizontal: space.lg, paddingTop: space.lg },
  rows: { paddingHorizontal: space.xl },
  gap: { height: space.md },
  heading: { marginTop: space.sm, marginBottom: 10 },
  header: { marginBottom: space.md },
  footer: { marginTop: space.md },
});
