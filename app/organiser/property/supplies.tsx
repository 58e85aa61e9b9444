import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSupplies } from '@/api/supplies';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { StockSheet } from '@/components/supplies/stock-sheet';
import { SupplyRow } from '@/components/supplies/supply-row';
import { SupplySheet } from '@/components/supplies/supply-sheet';
import { Text } from '@/components/text';
import type { Supply } from '@/contract/supplies/shapes';

import type { PropertyTabProps } from '../../navigation/property-tabs';

type OpenSheet = { kind: 'stock'; supply: Supply } | { kind: 'details'; supply?: Supply };

export function PropertySuppliesScreen({ propertyId }: PropertyTabProps): ReactElement {
  const { t } = useTranslation();
  const query = useSupplies({ params: { propertyId } });
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);

  return (
    <QueryState query={query}>
      {(supplies) => (
        <Page onRefresh={query.refetch}>
          {supplies.length === 0 ? (
            <EmptyState
              picture="supplies"
              title={t('supplies.empty.title')}
              message={t('supplies.empty.message')}
            />
          ) : (
            <>
              {supplies.every(({ stock }) => stock === null) && (
                <Text tone="secondary">{t('supplies.intro')}</Text>
              )}
              <RowsCard>
                {supplies.map((supply) => (
                  <SupplyRow
                    key={supply.id}
                    supply={supply}
                    onEnterStock={() => setSheet({ kind: 'stock', supply })}
                    onEdit={() => setSheet({ kind: 'details', supply })}
                  />
                ))}
              </RowsCard>
            </>
          )}
          <Button icon="add" label={t('supplies.add')} onPress={() => setSheet({ kind: 'details' })} />
          {sheet?.kind === 'stock' && <StockSheet supply={sheet.supply} onClose={close} />}
          {sheet?.kind === 'details' && (
            <SupplySheet propertyId={propertyId} supply={sheet.supply} onClose={close} />
          )}
        </Page>
      )}
    </QueryState>
  );
}
