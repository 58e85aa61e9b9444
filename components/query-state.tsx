import { type FetchStatus, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { errorSentence, hasStatus, isUnreachable } from '@/api/errors';
import { SLOW_AFTER_MS } from '@/api/write';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Spinner } from './spinner';
import { Text } from './text';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; fetchStatus: FetchStatus; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, even if old, and otherwise why there is none and what to do. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error } = query;
  if (data !== undefined) return children(data);
  if (hasStatus(error, 403, 404)) {
    return (
      <EmptyState
        picture="key"
        title={t('common.unavailable.title')}
        message={t('common.unavailable.message')}
      />
    );
  }

  const retry = { label: t('common.retry'), onPress: () => query.refetch() };
  if (!error || query.fetchStatus === 'fetching') return <Waiting />;
  return isUnreachable(error) ? (
    <EmptyState
      picture="offline"
      title={t('common.offline.title')}
      message={t('common.offline.message')}
      action={retry}
    />
  ) : (
    <EmptyState
      picture="error"
      title={t('common.loadFailed')}
      message={errorSentence(t, error)}
      action={retry}
    />
  );
}

function Waiting(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (slow) return;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [slow]);

  const retry = (): void => {
    setSlow(false);
    // `refetch` would only join the call that hangs. A reset abandons it and starts another.
    void queryClient.resetQueries({ type: 'active', predicate: ({ state }) => state.data === undefined });
  };
  return (
    <Spinner>
      {slow && (
        <>
          <Text tone="muted" center>
            {t('common.slow')}
          </Text>
          <Button compact variant="outline" icon="refresh" label={t('common.retry')} onPress={retry} />
        </>
      )}
    </Spinner>
  );
}
