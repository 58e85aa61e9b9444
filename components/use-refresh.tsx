import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';

import { Button } from './button';
import { useTheme } from './theme';

interface Refresher {
  control?: ReactElement<RefreshControlProps>;
  button?: ReactElement;
}

/** Pull-to-refresh on a phone, and a button in a browser, which has no such gesture. */
export function useRefresh(onRefresh: (() => unknown) | undefined): Refresher {
  const { t } = useTranslation();
  const { color } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return {};

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    // The query or the write shows its own failure.
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  };
  return Platform.OS === 'web'
    ? {
        button: (
          <Button
            variant="link"
            icon="refresh"
            label={t('common.refresh')}
            loading={refreshing}
            onPress={refresh}
          />
        ),
      }
    : {
        control: (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={color.muted}
            colors={[color.primary]}
          />
        ),
      };
}
