import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type PropertyDetails, propertyKind } from '@/contract/properties/shapes';

import { Field } from '../fields/field';
import { SegmentedSwitch } from '../segmented-switch';

export function KindField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<PropertyDetails, 'kind'>({ name: 'kind' });
  const label = t('properties.fields.kind');
  return (
    <Field label={label} hint={t(`properties.kinds.${field.value}.hint`)}>
      <SegmentedSwitch
        label={label}
        options={propertyKind.options.map((value) => ({ value, label: t(`properties.kinds.${value}.name`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
