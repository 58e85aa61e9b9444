import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Stack } from './layout';
import { space, useInk } from './theme';

/** Fills the space of what is loading. */
export function Spinner({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.space}>
      <ActivityIndicator size="large" color={useInk('link')} aria-label={t('common.loading')} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1, padding: space.xxl },
});
