import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { useMoveTask } from '@/api/checklists';
import type { Room } from '@/contract/checklists/shapes';

import { column, space } from '../theme';
import type { Editing } from './editing-sheet';
import { dropPlace, type Line, linesOf } from './lines';
import { RoomLine } from './room-line';
import { TaskLine } from './task-line';
import { useLineMenus } from './use-line-menus';

interface DraggableChecklistProps {
  propertyId: string;
  rooms: Room[];
  onEdit: (editing: Editing) => void;
  header: ReactElement;
  footer: ReactElement;
}

/** A browser reports no layout for a line that only shifts, so the index is in the key to have it measured anew. */
function keyOf({ room, task }: Line, index: number): string {
  return `${(task ?? room).id}:${index}`;
}

export function DraggableChecklist({
  propertyId,
  rooms,
  onEdit,
  header,
  footer,
}: DraggableChecklistProps): ReactElement {
  const lines = useMemo(() => linesOf(rooms), [rooms]);
  const menus = useLineMenus(propertyId, rooms, onEdit);
  const moveTask = useMoveTask(propertyId);
  // Sideways swipes are left to the navigator's back gesture.
  const upAndDown = useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]), []);

  const drop = ({ from, to }: ReorderableListReorderEvent): void => {
    const task = lines[from]?.task;
    const place = dropPlace(lines, from, to);
    if (task && place) moveTask(task.id, place);
  };

  return (
    <GestureHandlerRootView>
      <ReorderableList
        data={lines}
        keyExtractor={keyOf}
        onReorder={drop}
        panGesture={upAndDown}
        initialNumToRender={16}
        renderItem={({ item: { room, task } }) =>
          task ? (
            <TaskLine
              task={task}
              onEdit={() => onEdit({ sheet: 'task', room, task })}
              actions={menus.ofTask(room, task)}
            />
          ) : (
            <RoomLine
              room={room}
              onAddTask={() => onEdit({ sheet: 'task', room })}
              actions={menus.ofRoom(room)}
            />
          )
        }
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={styles.content}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  content: { ...column, padding: space.lg },
  footer: { marginTop: space.md },
});
