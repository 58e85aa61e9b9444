import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOnline } from '@/api/online';
import { isWork } from '@/store/job-queue/entries';
import { useJobQueue } from '@/store/job-queue/queue';

import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { space, themed } from '../theme';

/** Puts a banner above its children for as long as the backend cannot be reached. */
export function ConnectionBanner({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const holdsWork = useJobQueue(({ entries, unsaved }) => entries.some(isWork) && !unsaved);
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(() => (online ? insets : { ...insets, top: 0 }), [online, insets]);

  return (
    <View style={styles.app}>
      {!online && (
        <View style={[styles.banner, { paddingTop: insets.top }]}>
          <StatusBar style="light" />
          <Row role="status" aria-live="polite" justify="center" style={styles.words}>
            <Icon name="cloud-offline-outline" size={16} tone="onSolid" />
            <Text variant="caption" weight="semibold" tone="onSolid">
              {t(holdsWork ? 'jobRuns.unsent.noSignal' : 'shell.offline')}
            </Text>
          </Row>
        </View>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    app: { flex: 1, backgroundColor: color.page },
    banner: { backgroundColor: color.slate },
    words: { paddingHorizontal: space.lg, paddingVertical: 6 },
  }),
);
