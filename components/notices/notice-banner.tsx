import { NavigationContainerRefContext } from '@react-navigation/native';
import { type ReactElement, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Notice } from '@/contract/notices/shapes';
import { wordNotice } from '@/locales/notice-words';
import { useFormat } from '@/utils/use-format';

import { IconButton } from '../icon-button';
import { Row } from '../layout';
import { column, radius, space, themed } from '../theme';
import { Touchable } from '../touchable';
import { NoticeSummary } from './notice-summary';
import { useArrivingNotices } from './use-arriving-notices';
import { useOpenNotice } from './use-open-notice';

const SHOWN_FOR_MS = 6000;

/** Shows each new notice for a moment, over whichever screen is open. */
export function NoticeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const navigation = use(NavigationContainerRefContext);
  const openNotice = useOpenNotice();
  const [shown, setShown] = useState<Notice>();

  useArrivingNotices((notice) => {
    const params = navigation?.getCurrentRoute()?.params ?? {};
    const inItsThread = 'threadId' in params && params.threadId === notice.subjects[0]?.threadId;
    if (inItsThread) return;
    setShown(notice);
    AccessibilityInfo.announceForAccessibility(wordNotice(notice, { t, format, mostLines: 0 }).title);
  });

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setShown(undefined), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  const open = (): void => {
    setShown(undefined);
    openNotice(shown);
  };
  return (
    <View style={[styles.place, { top: top + space.sm }]}>
      <Row
        role="log"
        aria-label={t('shell.titles.notificationSettings')}
        gap="none"
        align="flex-start"
        style={styles.banner}
      >
        <Touchable onPress={open} style={styles.words}>
          <NoticeSummary notice={shown} mostLines={1} />
        </Touchable>
        <IconButton icon="close" tone="muted" label={t('common.close')} onPress={() => setShown(undefined)} />
      </Row>
    </View>
  );
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    place: { position: 'absolute', left: space.sm, right: space.sm, pointerEvents: 'box-none' },
    banner: {
      ...column,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: color.border,
      backgroundColor: color.surface,
      boxShadow: `0 10px 28px -10px ${color.scrim}`,
    },
    words: { flex: 1, padding: space.md, paddingRight: 0 },
  }),
);
