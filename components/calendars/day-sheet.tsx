import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Calendar, CalendarMonth } from '@/contract/calendars/shapes';
import { useFormat } from '@/utils/use-format';

import { Stack } from '../layout';
import { ListRow } from '../list-row';
import { Sheet } from '../sheet';
import { EntrySheet } from './entry-sheet';
import { entryTitle, entryTone } from './looks';
import { showsAsStay } from './month-layout';

interface DaySheetProps extends CalendarMonth {
  day: string;
  calendars: Calendar[];
  today: string;
  onClose: () => void;
}

/** A day's only entry, if it leads to all that is on the day. */
function soleEntryId({ entries: [entry, ...others], cleanings }: CalendarMonth): string | undefined {
  return others.length === 0 && cleanings.every(({ id }) => id === entry?.cleaningId) ? entry?.id : undefined;
}

/** What is on a day, to choose from. Where there is no choice, it opens the entry straight away. */
export function DaySheet({ day, calendars, today, onClose, ...contents }: DaySheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [chosenId, choose] = useState(soleEntryId(contents));
  const chosen = contents.entries.find(({ id }) => id === chosenId);

  function openCleaning(cleaningId: string): void {
    onClose();
    navigation.navigate('Cleaning', { cleaningId });
  }

  if (chosen) {
    return (
      <EntrySheet
        entry={chosen}
        title={entryTitle(t, calendars, chosen)}
        isOver={chosen.checkOut < today}
        onOpenCleaning={openCleaning}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={format.capitalise(format.longDay(day))} onClose={onClose}>
      <Stack gap="none">
        {contents.entries.map((entry) => (
          <ListRow
            key={entry.id}
            icon={showsAsStay(entry) ? 'bed-outline' : 'remove-circle-outline'}
            tone={entryTone(calendars, entry)}
            title={entryTitle(t, calendars, entry)}
            subtitle={format.dayRange(entry.checkIn, entry.checkOut)}
            onPress={() => choose(entry.id)}
          />
        ))}
        {contents.cleanings.map(({ id, time }) => (
          <ListRow
            key={id}
            icon="sparkles-outline"
            tone="amber"
            title={t('calendars.month.cleaningAt', { time })}
            onPress={() => openCleaning(id)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
