import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAcceptOffers } from '@/api/cleanings';
import type { BulkResult, CleaningSummary } from '@/contract/cleanings/shapes';

import { Button } from '../button';
import { confirm } from '../confirm';
import { Section } from '../section';
import { toast } from '../toast';

/** The heading over a cleaner's waiting offers, with the button that accepts them all. */
export function OffersHeading({
  offers,
  clash,
}: {
  offers: CleaningSummary[];
  clash: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const report = ({ done, skipped }: BulkResult): void =>
    skipped > 0
      ? toast(t('schedules.today.skipped', { count: skipped }), { error: true })
      : toast(t('schedules.today.accepted', { count: done }));
  const accept = useAcceptOffers({ onSuccess: report });
  const label = t('schedules.today.acceptAll', { total: offers.length });

  const acceptAll = async (): Promise<void> => {
    const warning = {
      title: t('schedules.today.clashTitle'),
      message: t('schedules.today.clashMessage'),
      confirmLabel: label,
    };
    if (clash && !(await confirm(warning))) return;
    accept.mutate({ body: { offers: offers.map(({ id, version }) => ({ cleaningId: id, version })) } });
  };
  return (
    <Section
      plain
      title={t('schedules.today.waiting')}
      action={
        offers.length > 1 && (
          <Button variant="link" label={label} loading={accept.isPending} onPress={acceptAll} />
        )
      }
    />
  );
}
