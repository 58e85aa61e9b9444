import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDuplicateProperty } from '@/api/properties';
import * as calls from '@/contract/calls';
import type { Property } from '@/contract/properties/shapes';

import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';
import { toast } from '../toast';

interface DuplicateSheetProps {
  property: Property;
  onClose: () => void;
}

export function DuplicateSheet({ property, onClose }: DuplicateSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useZodForm(calls.duplicateProperty.body, { name: '' });
  const duplicate = useDuplicateProperty({
    onSuccess({ id: propertyId }) {
      onClose();
      navigation.dispatch(StackActions.replace('Property', { propertyId }));
      navigation.navigate('PropertyAddress', { propertyId });
      toast(t('properties.duplicate.done'));
    },
  });
  const submit = form.handleSubmit((body) => duplicate.mutate({ params: { propertyId: property.id }, body }));

  return (
    <FormSheet
      title={t('properties.duplicate.title', { name: property.name })}
      subtitle={t('properties.duplicate.message')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      saving={duplicate}
      submitLabel={t('properties.duplicate.action')}
      onSubmit={submit}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('properties.duplicate.name')}
        icon="pricetag-outline"
        autoFocus
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
