import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttention } from '@/api/schedules';
import { MINUTE } from '@/contract/time';

import { Button } from '../button';
import { RowsCard } from '../card';
import { ConcernRow } from './concern-row';

const ROWS_SHOWN = 3;

/** All that needs the organiser: a row for each kind, most urgent first. */
export function AttentionBanner({ organisationId }: { organisationId: string }): ReactElement | null {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  // A job becomes late by the clock alone, of which no event tells.
  const refetchInterval = useIsFocused() && MINUTE;
  const groups = useAttention({ params: { organisationId } }, { refetchInterval }).data?.groups ?? [];
  if (groups.length === 0) return null;

  // One more row takes no more room than the button that would hide it.
  const folded = groups.length > ROWS_SHOWN + 1 ? groups.slice(ROWS_SHOWN) : [];
  const hidden = folded.reduce((total, { count }) => total + count, 0);
  return (
    <RowsCard>
      {groups
        .filter((group) => expanded || !folded.includes(group))
        .map(({ first, count }) => (
          <ConcernRow key={first.kind} concern={first} count={count} />
        ))}
      {hidden > 0 && (
        <Button
          variant="link"
          icon={expanded ? 'chevron-up' : 'chevron-down'}
          label={expanded ? t('schedules.attention.less') : t('schedules.attention.more', { count: hidden })}
          onPress={() => setExpanded(!expanded)}
        />
      )}
    </RowsCard>
  );
}
