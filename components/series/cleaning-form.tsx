import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembers } from '@/api/teams';
import { MAX_DURATION, type Property } from '@/contract/properties/shapes';
import type { PlannedCleaning } from '@/contract/series/shapes';
import { localDay } from '@/contract/time';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

import { Callout } from '../callout';
import { useDiscardGuard } from '../discard-guard';
import { DateField, TimeField } from '../fields/date-time-fields';
import { DurationField } from '../fields/duration-field';
import { PickerField } from '../fields/picker-field';
import { TextField } from '../fields/text-field';
import { Page } from '../page';
import { SegmentedSwitch } from '../segmented-switch';
import { type Saving, SubmitButton } from '../submit-button';
import { RecurrenceFields } from './recurrence-fields';
import { type Frequency, useCleaningForm } from './use-cleaning-form';

interface CleaningFormProps {
  property: Property;
  initial: PlannedCleaning;
  /** Set when a series is being changed: says which of its dates that touches. */
  scope?: string;
  saving: Saving;
  /** Calls `leave` once it has saved. */
  onSubmit: (values: PlannedCleaning, leave: () => void) => void;
}

function useCleanerOptions({
  organisationId,
  membershipId,
}: Property): { value: string | null; label: string }[] {
  const { t } = useTranslation();
  const members = useMembers({ params: { organisationId } }).data?.members ?? [];
  return [
    ...members.filter(({ id }) => id !== membershipId).map(({ id, name }) => ({ value: id, label: name })),
    { value: membershipId, label: t('cleanings.myself') },
    { value: null, label: t('series.form.later') },
  ];
}

/** When a cleaning without a booking takes place, once or again and again, and who does it. */
export function CleaningForm({
  property,
  initial,
  scope,
  saving,
  onSubmit,
}: CleaningFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const cleaners = useCleanerOptions(property);
  const { form, frequency, setFrequency, cleanerId } = useCleaningForm(initial);
  const { control } = form;
  const release = useDiscardGuard(form.formState.isDirty);

  const today = localDay(now, property.timeZone);
  const once = frequency === 'once';
  const frequencies: Frequency[] = scope ? ['week', 'month'] : ['once', 'week', 'month'];
  const isOneOffer = !once && !scope && cleanerId && cleanerId !== property.membershipId;
  const addLabel = t(once ? 'series.form.addOnce' : 'series.form.addRecurring');
  const leave = (): void => {
    release();
    navigation.goBack();
  };

  const footer = (
    <SubmitButton
      label={scope ? t('common.save') : addLabel}
      saving={saving}
      onPress={form.handleSubmit((values) => onSubmit(values, leave))}
    />
  );
  return (
    <Page layout="form" footer={footer}>
      {scope && (
        <Callout tone="primary" icon="information-circle-outline">
          {scope}
        </Callout>
      )}
      <SegmentedSwitch
        label={t('series.form.howOften')}
        options={frequencies.map((value) => ({ value, label: t(`series.form.every.${value}`) }))}
        value={frequency}
        onChange={setFrequency}
      />
      <DateField
        control={control}
        name="day"
        label={t(once ? 'cleanings.date' : 'series.form.from')}
        min={today}
      />
      {!once && <RecurrenceFields form={form} today={today} />}
      <TimeField
        control={control}
        name="time"
        label={t('cleanings.time')}
        hint={format.foreignZone(property.timeZone, now)}
      />
      <DurationField
        control={control}
        name="durationMin"
        label={t('cleanings.detail.duration')}
        max={MAX_DURATION}
      />
      <PickerField
        control={control}
        name="cleanerId"
        icon="person-outline"
        label={t('teams.roles.cleaner')}
        hint={isOneOffer ? t('series.form.offeredOnce') : undefined}
        options={cleaners}
      />
      <TextField
        control={control}
        name="note"
        label={t('series.form.note')}
        hint={t('cleanings.detail.noteHint')}
        multiline
      />
    </Page>
  );
}
