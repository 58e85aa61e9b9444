import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import type { Task } from '@/contract/checklists/shapes';
import { taskTitle } from '@/locales/checklist-words';

import { ActionMenu, type MenuActions } from '../action-menu';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { radius, size, space, themed } from '../theme';
import { Touchable } from '../touchable';
import { TaskFacts } from './task-facts';

interface TaskLineProps {
  task: Task;
  onEdit: () => void;
  actions: MenuActions;
}

export function TaskLine({ task, onEdit, actions }: TaskLineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const drag = useReorderableDrag();
  const title = taskTitle(t, task.title);
  return (
    <Row gap="none" style={styles.line}>
      {/* Keyboards and screen readers move a task from its menu. */}
      <Pressable aria-hidden tabIndex={-1} onPressIn={drag} style={styles.handle} {...GRABS_AT_ONCE}>
        <Icon name="reorder-two-outline" size={22} />
      </Pressable>
      <Touchable onPress={onEdit} style={styles.words}>
        <Text>{title}</Text>
        <TaskFacts
          frequency={task.frequency === 'every' ? undefined : task.frequency}
          photoRequired={task.photoRequired}
        />
      </Touchable>
      <ActionMenu
        title={title}
        label={t('checklists.actionsFor', { name: title })}
        tone="muted"
        actions={actions}
      />
    </Row>
  );
}

/** A browser would wait to see whether the finger means to scroll. */
const GRABS_AT_ONCE = Platform.select({ web: { delayPressIn: 0 } });

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    line: {
      marginBottom: 6,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: color.line,
      backgroundColor: color.surface,
    },
    handle: {
      width: size.target,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      ...Platform.select({ web: { touchAction: 'none' } }),
    },
    words: { flex: 1, minHeight: 50, justifyContent: 'center', paddingVertical: space.sm, gap: space.xxs },
  }),
);
