import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Restock } from '@/contract/supplies/shapes';
import { supplyName, supplyQuantity } from '@/locales/supply-words';
import { useFormat } from '@/utils/use-format';

import { Row } from '../layout';
import { Text } from '../text';

/** What was put out of each supply. */
export function RestockLines({ restocks }: { restocks: readonly Restock[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const used = restocks.filter(({ quantity }) => quantity > 0);
  if (used.length === 0) return <Text tone="muted">{t('jobRuns.restock.none')}</Text>;
  return used.map((restock) => (
    <Row key={restock.supplyId}>
      <Text tone="secondary" grow>
        {supplyName(t, restock)}
      </Text>
      <Text weight="medium">{supplyQuantity(t, format, restock, restock.quantity)}</Text>
    </Row>
  ));
}
