import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnections } from '@/api/management';
import { useProperty } from '@/api/properties';
import { RowsCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { type Connection, VENDOR_NAMES, VENDORS } from '@/contract/management/shapes';
import { useChosenOrganisation } from '@/store/organisation';

import type { ScreenProps } from '../navigation/routes';

export function ConnectionsScreen({ route, navigation }: ScreenProps<'Connections'>): ReactNode {
  const { t } = useTranslation();
  const propertyId = route.params?.propertyId;
  const origin = propertyId ? { propertyId } : undefined;
  const property = useProperty(propertyId);
  const chosen = useChosenOrganisation();
  const organisationId = origin ? property.data?.organisationId : chosen.organisation?.id;
  const query = useConnections(organisationId ? { params: { organisationId } } : undefined);
  const title = t('shell.titles.connections');

  if (!organisationId) {
    return (
      <Screen title={title}>
        <QueryState query={origin ? property : chosen.query}>
          {() => <EmptyState picture="key" title={t('common.unavailable.title')} />}
        </QueryState>
      </Screen>
    );
  }

  const accountRow = ({ id, vendor, lastError, linkedCount, listingCount }: Connection): ReactNode => (
    <RowsCard key={id}>
      <ListRow
        icon={lastError ? 'alert' : 'checkmark'}
        tone={lastError ? 'red' : 'green'}
        title={VENDOR_NAMES[vendor]}
        subtitle={
          lastError
            ? t('management.notSyncing')
            : t('management.linkedOf', { linked: linkedCount, count: listingCount })
        }
        onPress={() => navigation.navigate('Connection', { connectionId: id, ...origin })}
      />
    </RowsCard>
  );
  const vendorRows = VENDORS.map((vendor) => (
    <ListRow
      key={vendor}
      icon="extension-puzzle-outline"
      tone="primary"
      title={t('management.connectTo', { name: VENDOR_NAMES[vendor] })}
      onPress={() => navigation.navigate('AddConnection', { organisationId, vendor, ...origin })}
    />
  ));

  return (
    <Screen title={title}>
      <QueryState query={query}>
        {({ connections }) => (
          <Stack>
            {connections.length === 0 && (
              <EmptyState
                picture="properties"
                title={t('management.intro.title')}
                message={t('management.intro.message')}
              />
            )}
            {connections.map(accountRow)}
            <Section plain title={connections.length > 0 ? t('management.addAnother') : undefined}>
              <RowsCard>{vendorRows}</RowsCard>
              <Text variant="caption" tone="muted">
                {t('management.otherSoftware')}
              </Text>
            </Section>
          </Stack>
        )}
      </QueryState>
    </Screen>
  );
}
