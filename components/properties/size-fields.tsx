import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_GUESTS, MAX_ROOMS, type PropertyDetails } from '@/contract/properties/shapes';

import { TimeField } from '../fields/date-time-fields';
import { StepperField } from '../fields/stepper-field';
import { Columns, Stack } from '../layout';

export function RoomFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PropertyDetails>();
  const office = useWatch({ control, name: 'kind' }) === 'office';
  return (
    <Stack gap="none">
      <StepperField
        control={control}
        name="bedrooms"
        icon={office ? 'desktop-outline' : 'bed-outline'}
        label={t(`properties.fields.${office ? 'workRooms' : 'bedrooms'}`)}
        max={MAX_ROOMS}
      />
      <StepperField
        control={control}
        name="bathrooms"
        icon="water-outline"
        label={t(`properties.fields.${office ? 'toilets' : 'bathrooms'}`)}
        max={MAX_ROOMS}
      />
    </Stack>
  );
}

export function GuestsField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PropertyDetails>();
  const rental = useWatch({ control, name: 'kind' }) === 'rental';
  return (
    <StepperField
      control={control}
      name="maxGuests"
      icon="people-outline"
      label={t(`properties.fields.${rental ? 'maxGuests' : 'people'}`)}
      min={1}
      max={MAX_GUESTS}
    />
  );
}

export function GuestTimeFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PropertyDetails>();
  return (
    <Columns>
      <TimeField control={control} name="checkoutTime" label={t('properties.fields.checkoutTime')} />
      <TimeField control={control} name="checkInTime" label={t('properties.fields.checkInTime')} />
    </Columns>
  );
}
