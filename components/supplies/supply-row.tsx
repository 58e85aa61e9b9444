import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Supply } from '@/contract/supplies/shapes';
import { dotted } from '@/locales/common-words';
import { supplyName, supplyQuantity } from '@/locales/supply-words';
import { useFormat } from '@/utils/use-format';

import { IconButton } from '../icon-button';
import { ListRow } from '../list-row';

interface SupplyRowProps {
  supply: Supply;
  onEnterStock: () => void;
  onEdit: () => void;
}

export function SupplyRow({ supply, onEnterStock, onEdit }: SupplyRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { stock, low, runsOutIn, perGuest } = supply;
  const name = supplyName(t, supply);

  function outlook(): string {
    if (!low) return t('supplies.usage', { amount: format.number(perGuest) });
    if (runsOutIn === null) return t('supplies.low');
    return runsOutIn === 0 ? t('supplies.out') : t('supplies.runsOut', { count: runsOutIn });
  }

  const level = stock === null ? t('supplies.untracked') : supplyQuantity(t, format, supply, stock);
  const trackedTone = low ? 'amber' : 'green';
  return (
    <ListRow
      icon={low ? 'warning-outline' : 'cube-outline'}
      tone={stock === null ? 'neutral' : trackedTone}
      title={name}
      subtitle={dotted(level, outlook())}
      onPress={onEnterStock}
      action={
        <IconButton
          icon="create-outline"
          tone="muted"
          label={t('supplies.edit', { name })}
          onPress={onEdit}
        />
      }
    />
  );
}
