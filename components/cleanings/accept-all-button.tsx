import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BulkResult, CleaningSummary, SeenOffers } from '@/contract/cleanings/shapes';

import { Button } from '../button';
import { confirm } from '../confirm';
import { toast } from '../toast';

interface AcceptAllButtonProps {
  offers: CleaningSummary[];
  /** Some of them overlap other jobs, so it asks first. */
  clash: boolean;
  variant?: 'link';
  onAccept: (body: { offers: SeenOffers }) => Promise<BulkResult>;
}

export function AcceptAllButton({ offers, clash, variant, onAccept }: AcceptAllButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t('schedules.today.acceptAll', { total: offers.length });
  const accept = useMutation({
    mutationFn: () => onAccept({ offers: offers.map(({ id, version }) => ({ cleaningId: id, version })) }),
    onSuccess({ done, skipped }) {
      if (skipped > 0) toast(t('schedules.today.skipped', { count: skipped }), { error: true });
      else toast(t('schedules.today.accepted', { count: done }));
    },
  });

  const press = async (): Promise<void> => {
    const question = {
      title: t('schedules.today.clashTitle'),
      message: t('schedules.today.clashMessage'),
      confirmLabel: label,
    };
    if (!clash || (await confirm(question))) accept.mutate();
  };
  return <Button variant={variant} label={label} loading={accept.isPending} onPress={press} />;
}
