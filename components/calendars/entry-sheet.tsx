import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateCalendarEntry } from '@/api/calendars';
import { type CalendarEntry, entryChangesShape, MAX_ENTRY_GUESTS } from '@/contract/calendars/shapes';
import { useFormat } from '@/utils/use-format';

import { confirmDiscard } from '../discard-guard';
import { changedFields } from '../fields/changed-fields';
import { StepperField } from '../fields/stepper-field';
import { SwitchField } from '../fields/switch-field';
import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';
import { InfoRow } from '../info-row';
import { Divider, Stack } from '../layout';
import { ListRow } from '../list-row';
import { Sheet } from '../sheet';
import { toast } from '../toast';

interface EntrySheetProps {
  entry: CalendarEntry;
  title: string;
  isOver: boolean;
  onOpenCleaning: (cleaningId: string) => void;
  onClose: () => void;
}

function Facts({ entry, onOpenCleaning }: Pick<EntrySheetProps, 'entry' | 'onOpenCleaning'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, cleaningId } = entry;
  const when = (day: string, time: string): string =>
    format.capitalise(kind === 'stay' ? format.dayTime(`${day}T${time}Z`, 'UTC') : format.date(day));
  return (
    <Stack>
      <InfoRow
        icon="log-in-outline"
        caption={t('calendars.entry.from')}
        value={when(entry.checkIn, entry.checkInTime)}
      />
      <InfoRow
        icon="log-out-outline"
        caption={t('calendars.entry.until')}
        value={when(entry.checkOut, entry.checkOutTime)}
      />
      {cleaningId && (
        <ListRow
          icon="sparkles-outline"
          title={t('calendars.entry.openCleaning')}
          onPress={() => onOpenCleaning(cleaningId)}
        />
      )}
    </Stack>
  );
}

export function EntrySheet({ entry, isOver, onOpenCleaning, ...sheet }: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { needsCleaning, guests, pet, baby, reservationCode: code } = entry;
  const form = useZodForm(entryChangesShape, { needsCleaning, guests: Math.max(guests, 1), pet, baby });
  const {
    control,
    formState: { isDirty, dirtyFields },
  } = form;
  const wanted = useWatch({ control, name: 'needsCleaning' });
  const update = useUpdateCalendarEntry({
    onSuccess() {
      toast(t('common.saved'));
      sheet.onClose();
    },
  });
  const subtitle = code ? t('calendars.entry.code', { code }) : undefined;

  // What was left alone goes on following the calendar.
  const save = form.handleSubmit((values) => {
    const body = changedFields(values, dirtyFields);
    update.mutate({ params: { bookingId: entry.id }, body });
  });

  async function openCleaning(cleaningId: string): Promise<void> {
    if (!isDirty || (await confirmDiscard(t))) onOpenCleaning(cleaningId);
  }

  const facts = <Facts entry={entry} onOpenCleaning={openCleaning} />;
  if (isOver)
    return (
      <Sheet {...sheet} subtitle={subtitle}>
        {facts}
      </Sheet>
    );
  return (
    <FormSheet {...sheet} subtitle={subtitle} dirty={isDirty} saving={update} onSubmit={save}>
      {facts}
      <Stack gap="none">
        <Divider />
        <SwitchField
          control={control}
          name="needsCleaning"
          icon="brush-outline"
          label={t('calendars.entry.needsCleaning')}
          hint={t(`calendars.entry.hints.${entry.kind}`)}
        />
        {wanted && (
          <>
            <StepperField
              control={control}
              name="guests"
              icon="people-outline"
              label={t('cleanings.guests')}
              hint={entry.guestsEstimated && !dirtyFields.guests ? t('calendars.entry.estimated') : undefined}
              min={1}
              max={MAX_ENTRY_GUESTS}
            />
            <SwitchField control={control} name="pet" icon="paw-outline" label={t('calendars.entry.pet')} />
            <SwitchField
              control={control}
              name="baby"
              icon="happy-outline"
              label={t('calendars.entry.baby')}
            />
          </>
        )}
      </Stack>
    </FormSheet>
  );
}
