import { type ReactElement, useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { RefreshControl } from './refresh-control';
import { useTheme } from './theme';

/** A scroll view's pull-to-refresh. */
export function useRefresh(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { color } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    // The query or the write shows its own failure.
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={color.muted}
      colors={[color.primary]}
    />
  );
}
