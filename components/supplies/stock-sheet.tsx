import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useEnterStock } from '@/api/supplies';
import { stockEntryInput, type Supply } from '@/contract/supplies/shapes';
import { supplyName, supplyQuantity, supplyUnit } from '@/locales/supply-words';
import { useFormat } from '@/utils/use-format';

import { NumberField } from '../fields/number-field';
import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';
import { SegmentedSwitch } from '../segmented-switch';

/** Records a purchase or a recount. A supply that is not tracked yet starts with a count. */
export function StockSheet({ supply, onClose }: { supply: Supply; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, handleSubmit, setValue, formState } = useZodForm(stockEntryInput, {
    kind: supply.stock === null ? 'recount' : 'purchase',
  });
  const kind = useWatch({ control, name: 'kind' });
  const enter = useEnterStock({ onSuccess: onClose });
  const save = handleSubmit(
    (body) => enter.isPending || enter.mutate({ params: { supplyId: supply.id }, body }),
  );
  const amount = supply.stock === null ? undefined : supplyQuantity(t, format, supply, supply.stock);

  return (
    <FormSheet
      title={supplyName(t, supply)}
      subtitle={amount && t('supplies.stock.now', { amount })}
      dirty={Boolean(formState.dirtyFields.amount)}
      onClose={onClose}
      saving={enter}
      onSubmit={save}
    >
      {supply.stock !== null && (
        <SegmentedSwitch
          value={kind}
          onChange={(chosen) => setValue('kind', chosen)}
          options={stockEntryInput.shape.kind.options.map((value) => ({
            value,
            label: t(`supplies.stock.${value}`),
          }))}
        />
      )}
      <NumberField
        control={control}
        name="amount"
        label={t(`supplies.stock.${kind}Amount`)}
        unit={supplyUnit(t, supply)}
        icon="cube-outline"
        autoFocus
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}
