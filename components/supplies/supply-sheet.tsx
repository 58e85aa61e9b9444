import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddSupply, useEditSupply, useRemoveSupply } from '@/api/supplies';
import { type Supply, supplyInput } from '@/contract/supplies/shapes';
import { supplyName, supplyUnit } from '@/locales/supply-words';

import { Button } from '../button';
import { confirm } from '../confirm';
import { ErrorNote } from '../error-note';
import { changedFields } from '../fields/changed-fields';
import { NumberField } from '../fields/number-field';
import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';

interface SupplySheetProps {
  propertyId: string;
  /** Left out, the sheet adds one. */
  supply?: Supply;
  onClose: () => void;
}

const NEW_SUPPLY = { name: '', unit: '', stock: null, perGuest: 1, alertThreshold: 2 };

export function SupplySheet({ propertyId, supply, onClose }: SupplySheetProps): ReactElement {
  const { t } = useTranslation();
  const shown = supply ? { ...supply, name: supplyName(t, supply), unit: supplyUnit(t, supply) } : NEW_SUPPLY;
  const { control, handleSubmit, formState } = useZodForm(supplyInput, shown);
  const { isDirty, dirtyFields } = formState;
  const add = useAddSupply({ onSuccess: onClose });
  const edit = useEditSupply({ onSuccess: onClose });
  const remove = useRemoveSupply({ onSuccess: onClose });

  const save = handleSubmit((values) => {
    if (!supply) return add.mutate({ params: { propertyId }, body: values });
    // An untouched name stays in each reader's language, and an untouched stock keeps a restock made meanwhile.
    const body = changedFields(values, dirtyFields);
    edit.mutate({ params: { supplyId: supply.id }, body });
  });

  async function confirmRemoval(supplyId: string): Promise<void> {
    const confirmed = await confirm({
      title: t('supplies.remove.title', { name: shown.name }),
      message: t('supplies.remove.message'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (confirmed) remove.mutate({ params: { supplyId } });
  }

  return (
    <FormSheet
      title={supply ? shown.name : t('supplies.add')}
      dirty={isDirty}
      onClose={onClose}
      saving={supply ? edit : add}
      onSubmit={save}
    >
      <TextField
        control={control}
        name="name"
        label={t('supplies.form.name')}
        icon="pricetag-outline"
        autoFocus={!supply}
      />
      <TextField
        control={control}
        name="unit"
        label={t('supplies.form.unit')}
        icon="beaker-outline"
        placeholder={t('supplies.form.unitExample')}
        autoCapitalize="none"
      />
      <NumberField
        control={control}
        name="stock"
        label={t('supplies.form.stock')}
        hint={t('supplies.form.stockHint')}
        icon="cube-outline"
      />
      <NumberField
        control={control}
        name="perGuest"
        label={t('supplies.form.perGuest')}
        icon="person-outline"
      />
      <NumberField
        control={control}
        name="alertThreshold"
        label={t('supplies.form.alertThreshold')}
        hint={t('supplies.form.alertHint')}
        icon="notifications-outline"
      />
      <ErrorNote error={remove.error} />
      {supply && (
        <Button
          variant="dangerLink"
          label={t('common.remove')}
          loading={remove.isPending}
          onPress={() => confirmRemoval(supply.id)}
        />
      )}
    </FormSheet>
  );
}
