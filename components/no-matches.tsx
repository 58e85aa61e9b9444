import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

/** What a list shows when a search leaves nothing. */
export function NoMatches(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      picture="search"
      title={t('common.noMatches.title')}
      message={t('common.noMatches.message')}
    />
  );
}
