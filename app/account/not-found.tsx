import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';

import type { ScreenProps } from '../navigation/routes';

export function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title="">
      <EmptyState
        picture="search"
        title={t('shell.notFound.title')}
        message={t('shell.notFound.body')}
        action={{ label: t('shell.notFound.home'), onPress: () => navigation.popTo('Home') }}
      />
    </Screen>
  );
}
