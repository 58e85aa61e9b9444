import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './button';
import type { IconName } from './icon';
import { Illustration } from './illustrations/illustration';
import { PICTURES } from './illustrations/pictures';
import { Stack } from './layout';
import { Text } from './text';
import { space } from './theme';

interface EmptyStateProps {
  picture: keyof typeof PICTURES;
  title: string;
  message?: string;
  /** The next step. */
  action?: { label: string; onPress: () => unknown; icon?: IconName; loading?: boolean };
  /** Further, lesser steps. */
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, action, children }: EmptyStateProps): ReactElement {
  return (
    <Stack gap="xl" justify="center" style={styles.state}>
      <Stack gap="sm" align="center">
        <Illustration drawing={PICTURES[picture]} width={176} />
        <Text variant="cardTitle" role="heading" center>
          {title}
        </Text>
        {message ? (
          <Text tone="muted" center>
            {message}
          </Text>
        ) : null}
      </Stack>
      <Stack gap="sm">
        {action && <Button {...action} />}
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, width: '100%', maxWidth: 360, alignSelf: 'center', padding: space.lg },
});
