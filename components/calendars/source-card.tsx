import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSyncCalendar } from '@/api/calendars';
import { type Calendar, FEED_LIMITS, type SyncError } from '@/contract/calendars/shapes';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

import { ActionMenu, type MenuAction } from '../action-menu';
import { Button } from '../button';
import { Callout } from '../callout';
import { RowsCard } from '../card';
import { IconButton } from '../icon-button';
import { Row, Stack } from '../layout';
import { ListRow } from '../list-row';
import { space } from '../theme';
import { contentsOf } from './looks';
import { ReplaceLinkSheet } from './replace-link-sheet';
import { useCalendarRemoval } from './use-calendar-removal';

/** Errors that pass by themselves, so that a new link or key would not help. */
const PASSING: SyncError[] = ['busy', 'down', 'timedOut', 'damaged', 'suddenlyEmpty'];

function useSyncStatus(calendar: Calendar): string {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { lastSyncAt, lastError } = calendar;
  if (!lastSyncAt) return t('calendars.source.notSynced');
  if (lastError) return t('calendars.source.lastSynced', { when: format.relativeDayTime(lastSyncAt, now) });
  return `${t('calendars.source.synced', { ago: format.ago(lastSyncAt, now) })}\n${contentsOf(t, calendar)}`;
}

export function SourceCard({ calendar, canEdit }: { calendar: Calendar; canEdit: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [replacing, setReplacing] = useState(false);
  const status = useSyncStatus(calendar);
  const sync = useSyncCalendar();
  const remove = useCalendarRemoval(calendar);
  const { id, name, kind, linkHint, lastError, unreadable } = calendar;

  const repair: MenuAction =
    kind === 'ical'
      ? {
          label: t('calendars.source.replace'),
          hint: linkHint ?? undefined,
          icon: 'link-outline',
          onPress: () => setReplacing(true),
        }
      : {
          label: t('calendars.source.connection'),
          icon: 'extension-puzzle-outline',
          onPress: () => navigation.navigate('Connections'),
        };
  const removal: MenuAction = {
    label: t('calendars.source.remove'),
    icon: 'trash-outline',
    danger: true,
    onPress: remove,
  };
  const actions = (
    <Row gap="none" style={styles.actions}>
      <IconButton
        icon="refresh"
        tone="link"
        label={t('calendars.source.syncNow', { name })}
        loading={sync.isPending}
        onPress={() => sync.mutate({ params: { calendarId: id } })}
      />
      {canEdit && (
        <ActionMenu
          title={name}
          label={t('calendars.source.actions', { name })}
          tone="muted"
          actions={[repair, removal]}
        />
      )}
    </Row>
  );

  return (
    <RowsCard>
      <Stack gap="none" style={styles.body}>
        <ListRow
          icon={lastError ? 'alert' : 'checkmark'}
          tone={lastError ? 'red' : 'green'}
          title={name}
          subtitle={status}
          action={actions}
        />
        {(lastError || unreadable > 0) && (
          <Stack gap="none" style={styles.trouble}>
            <Callout tone={lastError ? 'red' : 'amber'}>
              {lastError
                ? t(`calendars.errors.${lastError}`, { name, ...FEED_LIMITS })
                : t('calendars.source.unreadable', { name, count: unreadable })}
            </Callout>
          </Stack>
        )}
        {canEdit && lastError && !PASSING.includes(lastError) && (
          <Button
            variant="link"
            compact
            label={repair.label}
            onPress={repair.onPress}
            style={styles.repair}
          />
        )}
        {replacing && <ReplaceLinkSheet calendar={calendar} onClose={() => setReplacing(false)} />}
      </Stack>
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  body: { paddingVertical: space.xs },
  actions: { marginRight: -space.sm },
  trouble: { paddingBottom: space.sm },
  repair: { alignSelf: 'flex-start', marginTop: -space.sm },
});
