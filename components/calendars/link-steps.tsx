import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Calendar } from '@/contract/calendars/shapes';

import { Row, Stack } from '../layout';
import { Text } from '../text';
import { radius, themed } from '../theme';

export const PLATFORMS = [
  { platform: 'airbnb', name: 'Airbnb' },
  { platform: 'booking', name: 'Booking.com' },
  { platform: 'vrbo', name: 'Vrbo' },
] as const;

export type Platform = (typeof PLATFORMS)[number]['platform'] | 'other';

export function platformOf(calendar: Calendar): Platform {
  return PLATFORMS.find(({ name }) => name === calendar.name)?.platform ?? 'other';
}

/** Where a platform keeps its export link. */
export function LinkSteps({ platform }: { platform: Platform }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack role="list">
      {(['first', 'second', 'third'] as const).map((step, index) => (
        <Row key={step} role="listitem" align="flex-start">
          <View style={styles.number}>
            <Text variant="tiny" tone="primary">
              {index + 1}
            </Text>
          </View>
          <Text tone="secondary" grow>
            {t(`calendars.link.steps.${platform}.${step}`)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = themed(({ tones }) =>
  StyleSheet.create({
    number: {
      minWidth: 22,
      minHeight: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: tones.primary.tint,
    },
  }),
);
