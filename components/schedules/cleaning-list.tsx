import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode, useMemo, useState } from 'react';

import type { CleaningSummary } from '@/contract/cleanings/shapes';
import { useFormat } from '@/utils/use-format';

import { OrganiserCard } from '../cleanings/organiser-card';
import { List } from '../list';
import { QueryState } from '../query-state';
import { StaffingSheet } from './staffing-sheet';
import type { Listing } from './use-schedule-view';
import type { Selection } from './use-selection';

interface CleaningListProps {
  listing: Listing;
  selection: Selection;
  /** Puts each day under its own heading. */
  byDay: boolean;
  empty: ReactNode;
  header?: ReactNode;
  onRefresh: () => unknown;
}

/** An organiser's cleanings. A long press starts choosing several. */
export function CleaningList({
  listing: { query, cleanings },
  selection,
  byDay,
  empty,
  ...list
}: CleaningListProps): ReactElement {
  const format = useFormat();
  const [staffing, setStaffing] = useState<CleaningSummary>();
  // The list asks for a row's heading at every step of a scroll.
  const headings = useMemo(() => {
    const days = new Set(byDay ? cleanings.map(({ day }) => day) : []);
    return new Map([...days].map((day) => [day, format.capitalise(format.longDay(day))]));
  }, [byDay, cleanings, format]);

  return (
    <>
      <List
        items={cleanings}
        keyOf={({ id }) => id}
        sectionOf={({ day }) => headings.get(day)}
        renderItem={(cleaning) => (
          <CleaningRow
            cleaning={cleaning}
            selected={selection.chosen?.has(cleaning.id)}
            onToggle={selection.toggle}
            onChooseCleaner={setStaffing}
          />
        )}
        empty={<QueryState query={query}>{() => empty}</QueryState>}
        paging={query}
        {...list}
      />
      {staffing && <StaffingSheet cleaning={staffing} onClose={() => setStaffing(undefined)} />}
    </>
  );
}

interface CleaningRowProps {
  cleaning: CleaningSummary;
  /** Undefined unless several are being chosen. */
  selected: boolean | undefined;
  onToggle: (cleaning: CleaningSummary) => void;
  onChooseCleaner: (cleaning: CleaningSummary) => void;
}

const CleaningRow = memo(function CleaningRow({
  cleaning,
  selected,
  onToggle,
  onChooseCleaner,
}: CleaningRowProps): ReactElement {
  const navigation = useNavigation();
  if (selected !== undefined)
    return <OrganiserCard cleaning={cleaning} selected={selected} onPress={() => onToggle(cleaning)} />;
  return (
    <OrganiserCard
      cleaning={cleaning}
      onPress={() => navigation.navigate('Cleaning', { cleaningId: cleaning.id })}
      onLongPress={() => onToggle(cleaning)}
      onChooseCleaner={() => onChooseCleaner(cleaning)}
    />
  );
});
