import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProperty } from '@/api/properties';
import { Button } from '@/components/button';
import { ErrorNote } from '@/components/error-note';
import { useZodForm } from '@/components/fields/use-zod-form';
import { Page } from '@/components/page';
import { AddressFields } from '@/components/properties/address-fields';
import { useSaveProperty } from '@/components/properties/use-save-property';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { type Property, propertyAnswers } from '@/contract/properties/shapes';

import type { ScreenProps } from '../navigation/routes';

const formShape = propertyAnswers.pick({ address: true });

function AddressForm({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(formShape, { address: property });
  const { save, saving } = useSaveProperty(property.id, form.formState.isDirty);
  return (
    <FormProvider {...form}>
      <Page
        layout="form"
        footer={
          <Button
            label={t('common.save')}
            loading={saving.isPending}
            onPress={form.handleSubmit(({ address }) => save(address))}
          />
        }
      >
        <AddressFields />
        <ErrorNote error={saving.error} />
      </Page>
    </FormProvider>
  );
}

export function PropertyAddressScreen({ route }: ScreenProps<'PropertyAddress'>): ReactElement {
  const { t } = useTranslation();
  const query = useProperty(route.params.propertyId);
  return (
    <Screen layout="fill" title={t('properties.address.title')} subtitle={query.data?.name}>
      <QueryState query={query}>{(property) => <AddressForm property={property} />}</QueryState>
    </Screen>
  );
}
