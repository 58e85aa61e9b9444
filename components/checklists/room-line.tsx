import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Room } from '@/contract/checklists/shapes';
import { roomName } from '@/locales/checklist-words';

import { ActionMenu, type MenuActions } from '../action-menu';
import { IconButton } from '../icon-button';
import { Row } from '../layout';
import { Text } from '../text';
import { space } from '../theme';

interface RoomLineProps {
  room: Room;
  onAddTask: () => void;
  actions: MenuActions;
}

export function RoomLine({ room, onAddTask, actions }: RoomLineProps): ReactElement {
  const { t } = useTranslation();
  const name = roomName(t, room.name);
  return (
    <Row gap="none" style={styles.line}>
      <Row grow wrap align="baseline">
        <Text variant="heading">{name}</Text>
        <Text variant="caption" tone="muted">
          {t('checklists.taskCount', { count: room.tasks.length })}
        </Text>
      </Row>
      <IconButton
        icon="add"
        tone="link"
        label={t('checklists.task.addTo', { room: name })}
        onPress={onAddTask}
      />
      <ActionMenu title={name} label={t('checklists.actionsFor', { name })} actions={actions} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingTop: space.sm },
});
