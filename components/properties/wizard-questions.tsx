import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usualDuration } from '@/contract/properties/estimates';
import type { PropertyDetails } from '@/contract/properties/shapes';
import { useFormat } from '@/utils/use-format';

import { Callout } from '../callout';
import { ChoiceCard } from '../choice-card';
import { TextField } from '../fields/text-field';
import { Stack } from '../layout';
import { KindField } from './kind-field';
import { RoomFields } from './size-fields';

interface NameQuestionProps {
  askClient: boolean;
  onDone: () => unknown;
}

export function NameQuestion({ askClient, onDone }: NameQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { control, clearErrors } = useFormContext<PropertyDetails>();
  const kind = useWatch({ control, name: 'kind' });
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('properties.fields.name')}
        placeholder={t(`properties.kinds.${kind}.example`)}
        icon="pricetag-outline"
        autoFocus
        autoCapitalize="words"
        enterKeyHint="next"
        onChangeText={() => clearErrors('name')}
        onSubmitEditing={askClient ? undefined : onDone}
      />
      {askClient && (
        <TextField
          control={control}
          name="clientName"
          label={t('properties.fields.clientName')}
          icon="person-outline"
          autoCapitalize="words"
        />
      )}
      <KindField />
    </>
  );
}

export function RoomsQuestion(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = useFormContext<PropertyDetails>();
  const [kind, bedrooms, bathrooms] = useWatch({ control, name: ['kind', 'bedrooms', 'bathrooms'] });
  return (
    <>
      <RoomFields />
      <Callout tone="primary" icon="time-outline">
        {t('properties.wizard.estimate', {
          duration: format.duration(usualDuration({ kind, bedrooms, bathrooms })),
        })}
      </Callout>
    </>
  );
}

export function PetsQuestion(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<PropertyDetails, 'petsAllowed'>({ name: 'petsAllowed' });
  return (
    <Stack role="radiogroup" aria-label={t('properties.fields.petsAllowed')}>
      <ChoiceCard
        icon="ban-outline"
        title={t('properties.wizard.noPets')}
        selected={!field.value}
        onPress={() => field.onChange(false)}
      />
      <ChoiceCard
        icon="paw-outline"
        title={t('properties.fields.petsAllowed')}
        description={t('properties.wizard.petTasks')}
        selected={field.value}
        onPress={() => field.onChange(true)}
      />
    </Stack>
  );
}
