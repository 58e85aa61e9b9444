import * as calls from '@/contract/checklists/calls';
import { type TaskPlace, withTaskMoved } from '@/contract/checklists/placing';
import type { Checklist } from '@/contract/checklists/shapes';

import { queryClient } from './cache';
import { keyOf, readHook, writeHook } from './query';

export const useChecklist = readHook(calls.getChecklist, { offline: true });
export const useCopyChecklist = writeHook(calls.copyChecklist, { inline: true });
export const useAddRoom = writeHook(calls.addRoom, { inline: true });
export const useRenameRoom = writeHook(calls.renameRoom, { inline: true });
export const useMoveRoom = writeHook(calls.moveRoom);
export const useDeleteRoom = writeHook(calls.deleteRoom);
export const useAddTask = writeHook(calls.addTask, { inline: true });
export const useEditTask = writeHook(calls.editTask, { inline: true });
export const useDeleteTask = writeHook(calls.deleteTask);
export const useAddLibraryTask = writeHook(calls.addLibraryTask);
export const useSkipLibraryTask = writeHook(calls.skipLibraryTask);

const useSendMove = writeHook(calls.moveTask);

/** A dropped task stays where it landed, and goes back only if the move fails. */
export function useMoveTask(propertyId: string): (taskId: string, place: TaskPlace) => void {
  const { mutate } = useSendMove();
  const queryKey = keyOf(calls.getChecklist, { params: { propertyId } });
  return (taskId, place) => {
    const before = queryClient.getQueryData<Checklist>(queryKey);
    if (!before) return;
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, { ...before, rooms: withTaskMoved(before.rooms, taskId, place) });
    mutate(
      { params: { propertyId, taskId }, body: place },
      { onError: () => queryClient.setQueryData(queryKey, before) },
    );
  };
}
