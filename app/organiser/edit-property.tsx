import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProperty } from '@/api/properties';
import { useHasSeveralProperties } from '@/api/teams';
import { Callout } from '@/components/callout';
import { changedFields } from '@/components/fields/changed-fields';
import { DurationField } from '@/components/fields/duration-field';
import { SwitchField } from '@/components/fields/switch-field';
import { TextField } from '@/components/fields/text-field';
import { useZodForm } from '@/components/fields/use-zod-form';
import { Stack } from '@/components/layout';
import { Page } from '@/components/page';
import { KindField } from '@/components/properties/kind-field';
import { GuestsField, GuestTimeFields, RoomFields } from '@/components/properties/size-fields';
import { TimeZoneField } from '@/components/properties/time-zone-field';
import { useSaveProperty } from '@/components/properties/use-save-property';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { SubmitButton } from '@/components/submit-button';
import {
  MAX_DURATION,
  type Property,
  type PropertyDetails,
  propertyDetails,
} from '@/contract/properties/shapes';
import { useUser } from '@/store/session';

import type { ScreenProps } from '../navigation/routes';

/** A host with one place has no clients. */
function useHasClients({ organisationId, clientName }: Property): boolean {
  const several = useHasSeveralProperties(organisationId);
  return useUser().role === 'cleaner' || clientName !== '' || several;
}

function DetailsForm({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(propertyDetails, property);
  const {
    control,
    formState: { isDirty, dirtyFields },
  } = form;
  const { save, saving } = useSaveProperty(property.id, isDirty);
  const hasClients = useHasClients(property);
  const kind = useWatch({ control, name: 'kind' });
  const owns = property.role === 'owner';

  // Only what was changed is sent, so that a colleague's edit of something else stands.
  const saveChanges = (details: PropertyDetails): void => save(changedFields(details, dirtyFields));

  const footer = (
    <SubmitButton label={t('common.save')} saving={saving} onPress={form.handleSubmit(saveChanges)} />
  );

  return (
    <FormProvider {...form}>
      <Page layout="sections" footer={footer}>
        {owns && (
          <Section>
            <TextField
              control={control}
              name="name"
              label={t('properties.fields.name')}
              icon="pricetag-outline"
            />
            {hasClients && (
              <TextField
                control={control}
                name="clientName"
                label={t('properties.fields.clientName')}
                icon="person-outline"
              />
            )}
            <KindField />
            <Stack gap="none">
              <RoomFields />
              <GuestsField />
              <SwitchField
                control={control}
                name="petsAllowed"
                label={t('properties.fields.petsAllowed')}
                icon="paw-outline"
              />
            </Stack>
            {(dirtyFields.bedrooms || dirtyFields.bathrooms || dirtyFields.petsAllowed) && (
              <Callout icon="checkbox-outline">{t('properties.edit.checklistStays')}</Callout>
            )}
          </Section>
        )}
        {owns && (
          <Section title={t('properties.edit.times')}>
            {kind === 'rental' && <GuestTimeFields />}
            <TimeZoneField />
            {(dirtyFields.checkoutTime || dirtyFields.timeZone) && (
              <Callout tone="amber" icon="swap-horizontal">
                {t('properties.edit.cleaningsMove')}
              </Callout>
            )}
          </Section>
        )}
        <Section title={t('properties.edit.forCleaners')}>
          <DurationField
            control={control}
            name="durationMin"
            label={t('properties.fields.duration')}
            max={MAX_DURATION}
          />
          <TextField
            control={control}
            name="cleanerNotes"
            label={t('properties.fields.notes')}
            placeholder={t('properties.fields.notesExample')}
            hint={t('cleanings.detail.noteHint')}
            multiline
          />
        </Section>
      </Page>
    </FormProvider>
  );
}

export function EditPropertyScreen({ route }: ScreenProps<'EditProperty'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen layout="fill" title={t('properties.edit.title')}>
      <QueryState query={useProperty(route.params.propertyId)}>
        {(property) => <DetailsForm property={property} />}
      </QueryState>
    </Screen>
  );
}
