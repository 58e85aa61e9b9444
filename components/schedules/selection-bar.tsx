import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { errorSentence } from '@/api/errors';
import { MAX_AT_ONCE } from '@/contract/cleanings/shapes';

import { Button } from '../button';
import { ChangeCleanerSheet } from '../cleanings/change-cleaner-sheet';
import { IconButton } from '../icon-button';
import { Row } from '../layout';
import { Text } from '../text';
import { toast } from '../toast';
import { useHardwareBack } from '../use-hardware-back';
import type { Listing } from './use-schedule-view';
import type { Selection } from './use-selection';

interface SelectionBarProps {
  selection: Selection;
  listing: Listing;
}

/** The foot of a list while several cleanings are being chosen for one cleaner. */
export function SelectionBar({ selection, listing }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const [assigning, setAssigning] = useState(false);
  const chosen = [...(selection.chosen?.values() ?? [])];
  const tooMany = chosen.length > MAX_AT_ONCE;
  useHardwareBack(selection.stop);

  const selectAll = async (): Promise<void> => {
    let { query, cleanings } = listing;
    while (query.hasNextPage && cleanings.length <= MAX_AT_ONCE) {
      query = await query.fetchNextPage();
      if (query.error) return toast(errorSentence(t, query.error), { error: true });
      cleanings = query.data ?? [];
    }
    if (cleanings.length > MAX_AT_ONCE)
      toast(t('schedules.selection.limit', { limit: MAX_AT_ONCE }), { error: true });
    else selection.add(cleanings);
  };

  return (
    <>
      <Row>
        <IconButton
          icon="close"
          variant="filled"
          label={t('schedules.selection.stop')}
          onPress={selection.stop}
        />
        <Text variant="strong" tone={tooMany ? 'red' : 'text'} aria-live="polite" grow>
          {tooMany
            ? t('schedules.selection.limit', { limit: MAX_AT_ONCE })
            : t('schedules.selection.count', { count: chosen.length })}
        </Text>
        <Button variant="link" label={t('schedules.selection.all')} onPress={selectAll} />
      </Row>
      <Button
        icon="person-add-outline"
        label={t('schedules.selection.assign')}
        disabled={chosen.length === 0 || tooMany}
        loading={listing.query.isFetchingNextPage}
        onPress={() => setAssigning(true)}
      />
      {assigning && (
        <ChangeCleanerSheet
          cleanings={chosen}
          onClose={() => setAssigning(false)}
          onAssigned={selection.stop}
        />
      )}
    </>
  );
}
