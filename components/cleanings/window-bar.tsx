import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CleaningSummary } from '@/contract/cleanings/shapes';
import { endOf, minutesToSpare } from '@/contract/cleanings/timing';
import { localDay, MINUTE } from '@/contract/time';
import { useFormat } from '@/utils/use-format';

import { Row, Stack } from '../layout';
import { Text } from '../text';
import { radius, space, themed, useTheme } from '../theme';

/** The time between checkout and the next arrival, with the work drawn where it falls. */
export function WindowBar({ cleaning }: { cleaning: CleaningSummary }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { tones } = useTheme();
  const { checkoutAt, windowEnd, nextArrival, proposedStart, durationMin } = cleaning;
  if (!checkoutAt) return null;

  const { timeZone } = cleaning.property;
  const start = proposedStart ?? cleaning.scheduledStart;
  const slot = { scheduledStart: start, durationMin };
  const waited = (Date.parse(start) - Date.parse(checkoutAt)) / MINUTE;
  const spare = minutesToSpare(slot, windowEnd);
  const tone = nextArrival && spare < 0 ? 'red' : proposedStart ? 'violet' : 'primary';
  const withinADay =
    new Set([checkoutAt, start, windowEnd].map((moment) => localDay(moment, timeZone))).size === 1;
  const write = (moment: string): string =>
    format.capitalise((withinADay ? format.time : format.shortDayTime)(moment, timeZone));

  return (
    <Stack gap="sm">
      <View style={styles.track}>
        <View style={{ flex: Math.max(waited, 0) }} />
        <View style={[styles.work, { flex: durationMin, backgroundColor: tones[tone].solid }]}>
          <Text variant="tiny" tone="onSolid" numberOfLines={1} maxFontSizeMultiplier={1.1} center>
            {format.timeRange(start, endOf(slot), timeZone)}
          </Text>
        </View>
        <View style={{ flex: Math.max(spare, 0) }} />
      </View>
      <Row justify="space-between" align="flex-start">
        <End caption={t('cleanings.window.guestsLeave')} value={write(checkoutAt)} align="flex-start" />
        <End
          caption={t('cleanings.window.nextArrive')}
          value={nextArrival ? write(nextArrival) : t('cleanings.window.noneBooked')}
          align="flex-end"
        />
      </Row>
    </Stack>
  );
}

interface EndProps {
  caption: string;
  value: string;
  align: 'flex-start' | 'flex-end';
}

function End({ caption, value, align }: EndProps): ReactElement {
  return (
    <Stack gap="none" align={align} style={useStyles().end}>
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
      <Text variant="small" weight="semibold">
        {value}
      </Text>
    </Stack>
  );
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radius.small, backgroundColor: color.line },
    work: { minWidth: 104, paddingVertical: 6, paddingHorizontal: space.xs, borderRadius: radius.small },
    end: { flexShrink: 1 },
  }),
);
