import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { PropertyList } from '@/components/properties/property-list';
import { Screen } from '@/components/screen';

import type { ScreenProps } from '../navigation/routes';

export function ArchivedPropertiesScreen({
  route,
  navigation,
}: ScreenProps<'ArchivedProperties'>): ReactElement {
  const { t } = useTranslation();
  const back = { label: t('common.back'), onPress: navigation.goBack };
  return (
    <Screen layout="fill" title={t('properties.archive.title')}>
      <PropertyList
        organisation={{ id: route.params.organisationId }}
        shelf="archived"
        empty={<EmptyState picture="properties" title={t('properties.archive.empty')} action={back} />}
      />
    </Screen>
  );
}
