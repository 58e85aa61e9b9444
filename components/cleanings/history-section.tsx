import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryKind } from '@/contract/cleanings/history';
import type { CleaningDetail, HistoryEntry } from '@/contract/cleanings/shapes';
import { dotted, nameOf } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

import { Button } from '../button';
import type { IconName } from '../icon';
import { InfoRow } from '../info-row';
import { Section } from '../section';

const SHOWN_AT_FIRST = 6;

const ICONS: Record<HistoryKind, IconName> = {
  created: 'add-circle-outline',
  offered: 'person-outline',
  taken: 'person-outline',
  joined_series: 'repeat',
  unassigned: 'person-remove-outline',
  sent: 'paper-plane-outline',
  not_sent: 'warning-outline',
  seen: 'eye-outline',
  accepted: 'checkmark',
  declined: 'close',
  handed_back: 'arrow-undo-outline',
  unanswered: 'hourglass-outline',
  proposed: 'swap-horizontal',
  withdrawn: 'arrow-undo-outline',
  lapsed: 'hourglass-outline',
  approved: 'checkmark',
  rejected: 'close',
  moved: 'calendar-outline',
  new_arrival: 'flash-outline',
  edited: 'create-outline',
  cancelled: 'close-circle-outline',
  restored: 'refresh',
  checked_in: 'location-outline',
  check_in_undone: 'arrow-undo-outline',
  finished: 'checkmark-done',
  closed: 'stop-circle-outline',
};

export function HistorySection({ cleaning }: { cleaning: CleaningDetail }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? cleaning.history : cleaning.history.slice(-SHOWN_AT_FIRST);
  return (
    <Section
      title={t('cleanings.history.title')}
      action={
        shown.length < cleaning.history.length && (
          <Button variant="link" label={t('cleanings.history.showAll')} onPress={() => setShowAll(true)} />
        )
      }
    >
      {shown.map((entry) => (
        <HistoryRow key={entry.sequence} entry={entry} cleaning={cleaning} now={now} />
      ))}
    </Section>
  );
}

interface HistoryRowProps {
  entry: HistoryEntry;
  cleaning: CleaningDetail;
  now: Date;
}

function HistoryRow({ entry, cleaning, now }: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = cleaning.property;
  const { kind, actor, cleaner } = entry;
  const { start, note, channel = 'sms', reason = 'organiser' } = entry.details;
  const values = { name: nameOf(t, cleaner), when: start && format.dayTime(start, timeZone) };

  function sentence(): string {
    if (kind === 'created') return t(`cleanings.history.created.${cleaning.origin}`);
    if (kind === 'cancelled') return t(`cleanings.cancelled.${reason}`);
    if (kind === 'sent' || kind === 'not_sent') return t(`cleanings.history.${kind}.${channel}`, values);
    return t(`cleanings.history.${kind}`, values);
  }

  return (
    <InfoRow
      icon={ICONS[kind]}
      caption={dotted(
        format.capitalise(format.relativeDayTime(entry.at, now, timeZone)),
        actor && actor.id !== cleaner?.id && nameOf(t, actor),
      )}
      value={note ? `${sentence()}\n${t('cleanings.quoted', { words: note })}` : sentence()}
    />
  );
}
