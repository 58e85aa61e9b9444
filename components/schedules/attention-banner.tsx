import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAttention } from '@/api/schedules';
import { MINUTE } from '@/contract/time';

import { RowsCard } from '../card';
import { Icon } from '../icon';
import { IconTile } from '../icon-tile';
import { Text } from '../text';
import { size } from '../theme';
import { Touchable } from '../touchable';
import { CONCERN_LOOKS, ConcernRow } from './concern-row';

const ROWS_SHOWN = 3;
const ICONS_SHOWN = 3;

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
        <Touchable aria-expanded={expanded} onPress={() => setExpanded(!expanded)} style={styles.fold}>
          <Text variant="small" weight="semibold" tone="link" grow>
            {expanded ? t('schedules.attention.less') : t('schedules.attention.more', { count: hidden })}
          </Text>
          {!expanded &&
            folded
              .slice(0, ICONS_SHOWN)
              .map(({ first: { kind } }) => <IconTile key={kind} size={26} {...CONCERN_LOOKS[kind]} />)}
          <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} />
        </Touchable>
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  fold: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
