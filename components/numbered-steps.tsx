import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Stack } from './layout';
import { Text } from './text';
import { radius, themed } from './theme';

export function NumberedSteps({ steps }: { steps: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <Stack role="list">
      {steps.map((step, index) => (
        <Row key={step} role="listitem" align="flex-start">
          <View style={styles.number}>
            <Text variant="tiny" tone="primary">
              {index + 1}
            </Text>
          </View>
          <Text tone="secondary" grow>
            {step}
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
