import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '@/contract/billing/shapes';
import { useFormat } from '@/utils/use-format';

import { Card } from '../card';
import { InfoRow } from '../info-row';
import { Text } from '../text';

export function PlanCard({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { properties, freeProperties, price, monthlyAmount, currency } = plan;

  return (
    <Card>
      <Text variant="caption" tone="muted">
        {t('billing.plan')}
      </Text>
      <Text variant="title">
        {monthlyAmount > 0
          ? t('billing.monthly', { amount: format.money(monthlyAmount, currency) })
          : t('billing.free')}
      </Text>
      <InfoRow
        icon="home-outline"
        caption={t('billing.inUse')}
        value={t('properties.count', { count: properties })}
      />
      {price !== null && (
        <>
          <InfoRow
            icon="gift-outline"
            caption={t('billing.included')}
            value={t('properties.count', { count: freeProperties })}
          />
          <InfoRow
            icon="pricetag-outline"
            caption={t('billing.further')}
            value={t('billing.monthly', { amount: format.money(price, currency) })}
          />
          <Text variant="small" tone="muted">
            {t('billing.rule')}
          </Text>
        </>
      )}
    </Card>
  );
}
