import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Diary, suggestTimes } from '@/contract/cleanings/diary';
import { type CleaningSummary, proposalInput } from '@/contract/cleanings/shapes';
import { localTimeOf, momentOf, proposalProblem } from '@/contract/cleanings/timing';
import { localDay } from '@/contract/time';
import { dotted } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

import { Callout } from '../callout';
import { Chip, ChipRow } from '../chip';
import { DateField, TimeField } from '../fields/date-time-fields';
import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { Stack } from '../layout';
import { Sheet } from '../sheet';
import { SubmitButton } from '../submit-button';
import { Text } from '../text';
import { DiaryNote, MarginNote } from './time-notes';
import { type OnAnswer, useAnswer } from './use-answer';
import { ZoneNote } from './zone-note';

interface ProposeSheetProps {
  job: CleaningSummary;
  diary?: Diary;
  onAnswer: OnAnswer;
  onClose: () => void;
}

const UNKNOWN_DIARY: Diary = { otherJobs: [], daysOff: [] };

export function ProposeSheet({
  job,
  diary = UNKNOWN_DIARY,
  onAnswer,
  onClose,
}: ProposeSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const answer = useAnswer(onAnswer, onClose);
  const { timeZone } = job.property;
  const { control, formState, handleSubmit, setValue } = useZodForm(proposalInput, {
    ...localTimeOf(job.proposedStart ?? job.scheduledStart, timeZone),
    note: job.proposalNote,
  });
  const start = momentOf(useWatch({ control }), timeZone);
  const problem = start && proposalProblem(start, job, now);
  const slot = start && !problem ? { scheduledStart: start, durationMin: job.durationMin } : undefined;

  const choose = (suggestion: Date): void => {
    const { day, time } = localTimeOf(suggestion, timeZone);
    setValue('day', day, { shouldValidate: true });
    setValue('time', time, { shouldValidate: true });
  };
  const send = handleSubmit((proposal) => {
    if (!problem) answer.mutate({ ...proposal, answer: 'propose', version: job.version });
  });

  return (
    <Sheet
      title={t('cleanings.offer.propose')}
      subtitle={dotted(job.property.name, format.dayTime(job.scheduledStart, timeZone))}
      dirty={formState.dirtyFields.note}
      onClose={onClose}
      footer={
        <>
          {problem && (problem !== 'sameTime' || formState.isSubmitted) && (
            <Callout role="alert" tone="red" icon="alert-circle">
              {t(`cleanings.refusals.${problem}`)}
            </Callout>
          )}
          {slot && <MarginNote cleaning={job} slot={slot} onlyIfLate />}
          <SubmitButton
            icon="paper-plane-outline"
            label={t('cleanings.propose.send')}
            saving={answer}
            onPress={send}
          />
        </>
      }
    >
      {job.recurrence && <Callout icon="repeat">{t('cleanings.propose.thisDateOnly')}</Callout>}
      <Suggestions
        times={suggestTimes(job, diary, timeZone, now)}
        chosen={start}
        job={job}
        onChoose={choose}
      />
      <DateField control={control} name="day" label={t('cleanings.date')} min={localDay(now, timeZone)} />
      <TimeField control={control} name="time" label={t('cleanings.time')} />
      <ZoneNote cleaning={job} />
      {slot && <DiaryNote cleaning={job} slot={slot} diary={diary} onlyIfBusy />}
      <TextField control={control} name="note" icon="chatbox-outline" label={t('cleanings.optionalNote')} />
    </Sheet>
  );
}

interface SuggestionsProps {
  times: Date[];
  chosen: Date | undefined;
  job: CleaningSummary;
  onChoose: (time: Date) => void;
}

function Suggestions({ times, chosen, job, onChoose }: SuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = job.property;
  const write = times.every((time) => localDay(time, timeZone) === job.day)
    ? format.time
    : format.shortDayTime;
  if (times.length === 0)
    return <Callout icon="information-circle-outline">{t('cleanings.propose.noneFits')}</Callout>;
  return (
    <Stack gap="xs" role="radiogroup" aria-label={t('cleanings.propose.suggested')}>
      <Text variant="small" weight="medium" tone="secondary">
        {t('cleanings.propose.suggested')}
      </Text>
      <ChipRow wrap>
        {times.map((time) => (
          <Chip
            key={time.getTime()}
            role="radio"
            label={format.capitalise(write(time, timeZone))}
            selected={time.getTime() === chosen?.getTime()}
            onPress={() => onChoose(time)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
