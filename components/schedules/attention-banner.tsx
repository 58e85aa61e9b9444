import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAttention } from '@/api/schedules';
import { MINUTE } from '@/contract/time';

import { RowsCard } from '../card';
import { Icon } from '../icon';
import { IconTile } from '../icon-tile';
import { Text } from '../text';
import { size } from '../theme';
import { Touchable } from '../touchable';
import { CONCERN_LOOKS, ConcernRow } from './concern-row';

/** On a screen below this height, two rows would push the day's cleanings out of sight. */
const ROOMY_HEIGHT = 700;
const ICONS_SHOWN = 3;

/** All that needs the organiser: a row for each kind, most urgent first. */
export function AttentionBanner({ organisationId }: { organisationId: string }): ReactElement | null {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const rowsShown = useWindowDimensions().height < ROOMY_HEIGHT ? 1 : 2;
  // A job becomes late by the clock alone, of which no event tells.
  const refetchInterval = useIsFocused() && MINUTE;
  const groups = useAttention({ params: { organisationId } }, { refetchInterval }).data?.groups ?? [];
  if (groups.length === 0) return null;

  // One more row takes no more room than the button that would hide it.
  const folded = groups.length > rowsShown + 1 ? groups.slice(rowsShown) : [];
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
