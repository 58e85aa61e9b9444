import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Stack } from './layout';
import { Text } from './text';
import { space, themed } from './theme';

interface SectionProps {
  title?: string;
  /** A link or an icon button beside the title. */
  action?: ReactNode;
  /** No white band: a heading over cards or fields. */
  plain?: boolean;
  children?: ReactNode;
}

/** A white band of a detail screen. */
export function Section({ title, action, plain, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack style={plain ? styles.plain : styles.band}>
      {title ? (
        <Row>
          <Text variant="heading" grow>
            {title}
          </Text>
          {action ? <View style={styles.action}>{action}</View> : null}
        </Row>
      ) : null}
      {children}
    </Stack>
  );
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    band: { backgroundColor: color.surface, paddingHorizontal: space.xl, paddingVertical: space.lg },
    plain: { marginTop: space.sm },
    // A link's target is taller than the title, and would push the content away.
    action: { marginVertical: -space.md },
  }),
);
