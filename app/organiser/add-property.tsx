import { type ReactElement, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useAddProperty } from '@/api/properties';
import { useCreateOrganisation } from '@/api/teams';
import { Button } from '@/components/button';
import { useDiscardGuard } from '@/components/discard-guard';
import { ErrorNote } from '@/components/error-note';
import { useZodForm } from '@/components/fields/use-zod-form';
import { AddressFields, NO_ADDRESS } from '@/components/properties/address-fields';
import { GuestsField, GuestTimeFields } from '@/components/properties/size-fields';
import { NameQuestion, PetsQuestion, RoomsQuestion } from '@/components/properties/wizard-questions';
import { Wizard } from '@/components/wizard';
import { usualGuests } from '@/contract/properties/estimates';
import { type Property, propertyAnswers, USUAL_TIMES } from '@/contract/properties/shapes';
import type { Organisation } from '@/contract/teams/shapes';
import { useChosenOrganisation } from '@/store/organisation';
import { chooseOrganisation } from '@/store/session';

import type { ScreenProps } from '../navigation/routes';

const QUESTIONS = [
  { topic: 'name', fields: ['name', 'clientName'] },
  { topic: 'address', fields: ['address'] },
  { topic: 'rooms', fields: ['bedrooms', 'bathrooms'] },
  { topic: 'guests', fields: ['maxGuests', 'checkoutTime', 'checkInTime'] },
  { topic: 'pets', fields: ['petsAllowed'] },
] as const;

const USUAL_ANSWERS = {
  name: '',
  clientName: '',
  address: NO_ADDRESS,
  bedrooms: 1,
  bathrooms: 1,
  maxGuests: 2,
  petsAllowed: false,
  ...USUAL_TIMES,
};

export function AddPropertyScreen({ route, navigation }: ScreenProps<'AddProperty'>): ReactElement {
  const { t } = useTranslation();
  const ownClient = route.params?.ownClient ?? false;
  const { organisation } = useChosenOrganisation();
  const form = useZodForm(propertyAnswers, { ...USUAL_ANSWERS, kind: ownClient ? 'home' : 'rental' });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const release = useDiscardGuard(form.formState.isDirty);
  const [step, setStep] = useState(0);
  const [guestsAsked, setGuestsAsked] = useState(false);
  const { topic, fields } = QUESTIONS[step] ?? QUESTIONS[0];
  // A host with one place has no clients.
  const askClient = ownClient || Boolean(organisation?.propertyCount);
  const last = step === QUESTIONS.length - 1;

  function open({ id: propertyId, organisationId }: Property): void {
    release();
    if (!ownClient) {
      chooseOrganisation(organisationId);
      navigation.replace('Property', { propertyId });
    } else if (kind === 'rental') navigation.replace('AddCalendar', { propertyId });
    else navigation.replace('NewCleaning', { propertyId, recurring: true });
  }

  const ownOrganisation = useCreateOrganisation();
  const add = useAddProperty({ onSuccess: open });

  function save({ address, ...answers }: z.output<typeof propertyAnswers>): void {
    const addTo = ({ id, membershipId }: Organisation): void =>
      add.mutate({
        params: { organisationId: id },
        body: { ...answers, ...address, defaultCleanerId: ownClient ? membershipId : undefined },
      });
    if (!ownClient && organisation?.role === 'owner') addTo(organisation);
    else ownOrganisation.mutate({ body: {} }, { onSuccess: addTo });
  }

  async function next(): Promise<void> {
    if (!(await form.trigger(fields, { shouldFocus: true }))) return;
    if (topic === 'rooms' && !guestsAsked) {
      form.setValue('maxGuests', usualGuests(form.getValues('bedrooms')));
      setGuestsAsked(true);
    }
    setStep(step + 1);
  }

  const footer = last ? (
    <Button
      icon="checkmark"
      label={t('properties.wizard.finish')}
      loading={add.isPending || ownOrganisation.isPending}
      onPress={form.handleSubmit(save)}
    />
  ) : (
    <Button label={t('common.next')} onPress={next} />
  );

  return (
    <FormProvider {...form}>
      <Wizard
        title={t(ownClient ? 'properties.clients.add' : 'shell.titles.addProperty')}
        step={step}
        stepCount={QUESTIONS.length}
        onStepChange={setStep}
        question={t(
          topic === 'guests' ? `properties.kinds.${kind}.guests` : `properties.wizard.questions.${topic}`,
        )}
        hint={topic === 'pets' ? undefined : t(`properties.wizard.hints.${topic}`)}
        footer={footer}
      >
        {topic === 'name' && <NameQuestion askClient={askClient} onDone={next} />}
        {topic === 'address' && <AddressFields />}
        {topic === 'rooms' && <RoomsQuestion />}
        {topic === 'guests' && <GuestsField />}
        {topic === 'guests' && kind === 'rental' && <GuestTimeFields />}
        {topic === 'pets' && <PetsQuestion />}
        {last && <ErrorNote error={ownOrganisation.error ?? add.error} />}
      </Wizard>
    </FormProvider>
  );
}
