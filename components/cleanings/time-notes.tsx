import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clashesWith, type Diary } from '@/contract/cleanings/diary';
import type { CleaningSummary } from '@/contract/cleanings/shapes';
import { endOf, minutesToSpare, roundUp, type Slot } from '@/contract/cleanings/timing';
import { DAY, localDay, MINUTE } from '@/contract/time';
import { dotted } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

import { Callout } from '../callout';

const MINUTES_A_DAY = DAY / MINUTE;

interface NoteProps {
  cleaning: CleaningSummary;
  /** The time in question, which may not be the cleaning's yet. */
  slot: Slot;
}

/** How long before the next guests the place would be ready, or how late. */
export function MarginNote({
  cleaning,
  slot,
  onlyIfLate,
}: NoteProps & { onlyIfLate?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = roundUp(useNow(), MINUTE);
  if (!cleaning.nextArrival || (endOf(slot) < now && new Date(cleaning.nextArrival) < now)) return null;
  // Work that should have begun by now can begin no sooner than now.
  const scheduledStart = now > new Date(slot.scheduledStart) ? now : slot.scheduledStart;
  const spare = minutesToSpare({ ...slot, scheduledStart }, cleaning.nextArrival);
  if (spare < 0) {
    return (
      <Callout role="alert" tone="red" icon="warning">
        {t('cleanings.window.late', { duration: format.duration(-spare) })}
      </Callout>
    );
  }
  if (onlyIfLate) return null;
  const days = Math.floor(spare / MINUTES_A_DAY);
  const inHours =
    spare === 0
      ? t('cleanings.window.justInTime')
      : t('cleanings.window.ready', { duration: format.duration(spare) });
  return (
    <Callout tone={spare === 0 ? 'amber' : 'green'} icon="checkmark-circle">
      {days >= 2 ? t('cleanings.window.readyDays', { days }) : inHours}
    </Callout>
  );
}

/** Whether a time fits the cleaner's other jobs and days off. */
export function DiaryNote({
  cleaning,
  slot,
  diary,
  onlyIfBusy,
}: NoteProps & { diary: Diary; onlyIfBusy?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = cleaning.property;
  const day = localDay(slot.scheduledStart, timeZone);
  const clashes = clashesWith(slot, diary);
  if (clashes.length > 0) {
    return (
      <Callout role="alert" tone="amber" icon="warning" title={t('cleanings.overlaps')}>
        {clashes
          .map((other) =>
            dotted(format.timeRange(other.scheduledStart, endOf(other), timeZone), other.propertyName),
          )
          .join('\n')}
      </Callout>
    );
  }
  if (diary.daysOff.includes(day)) {
    return (
      <Callout role="alert" tone="amber" icon="warning">
        {t('cleanings.window.yourDayOff')}
      </Callout>
    );
  }
  if (onlyIfBusy) return null;
  const hasOthers = diary.otherJobs.some((other) => localDay(other.scheduledStart, timeZone) === day);
  return (
    <Callout tone="green" icon="checkmark-circle">
      {t(hasOthers ? 'cleanings.window.fits' : 'cleanings.window.freeDay')}
    </Callout>
  );
}
