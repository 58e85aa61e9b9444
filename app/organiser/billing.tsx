import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBilling } from '@/api/billing';
import { PlanCard } from '@/components/billing/plan-card';
import { RowsCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import type { Invoice } from '@/contract/billing/shapes';
import { useOrganisation } from '@/store/organisation';
import { useFormat } from '@/utils/use-format';

export function BillingScreen(): ReactElement {
  const { t } = useTranslation();
  const { organisation, query } = useOrganisation();
  const billing = useBilling(organisation && { params: { organisationId: organisation.id } });

  return (
    <Screen title={t('shell.titles.billing')} subtitle={organisation?.name}>
      <QueryState query={organisation ? billing : { ...query, data: undefined }}>
        {({ plan, invoices }) => (
          <>
            <PlanCard plan={plan} />
            {invoices.length === 0 ? (
              <EmptyState
                picture="billing"
                title={t('billing.empty.title')}
                message={t('billing.empty.message')}
              />
            ) : (
              <Section plain title={t('billing.invoices')}>
                <RowsCard>
                  {invoices.map((invoice) => (
                    <InvoiceRow key={invoice.number} invoice={invoice} />
                  ))}
                </RowsCard>
              </Section>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

interface InvoiceRowProps {
  invoice: Invoice;
}

function InvoiceRow({ invoice: { number, month, amount, currency, paidAt } }: InvoiceRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      icon="receipt-outline"
      title={format.capitalise(format.monthYear(month))}
      subtitle={t('billing.invoice', { number, amount: format.money(amount, currency) })}
      trailing={
        paidAt ? (
          <Pill tone="green" icon="checkmark" label={t('billing.paid')} />
        ) : (
          <Pill tone="amber" icon="time-outline" label={t('billing.due')} />
        )
      }
    />
  );
}
