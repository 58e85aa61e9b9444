import { z } from 'zod';

import { defineCall } from '../call';
import { ofProperty } from '../params';
import { id, nothing } from '../shapes';
import { libraryKey } from './library';
import { additionsShape, checklistShape, MAX_TASKS, roomDetails, taskDetails } from './shapes';

const ofRoom = ofProperty.extend({ roomId: id });
const ofTask = ofProperty.extend({ taskId: id });
const position = z.int().min(0).max(MAX_TASKS);

export const getChecklist = defineCall({
  method: 'GET',
  path: '/properties/:propertyId/checklist',
  summary: 'Read a property’s rooms and tasks',
  params: ofProperty,
  response: checklistShape,
  topics: ['checklists'],
});

export const copyChecklist = defineCall({
  method: 'POST',
  path: '/properties/:propertyId/checklist/copy',
  summary: 'Add the tasks of another property that are missing here, matched by title and room',
  params: ofProperty,
  body: z.object({ fromPropertyId: id }),
  response: additionsShape,
  topics: ['checklists'],
});

export const addRoom = defineCall({
  method: 'POST',
  path: '/properties/:propertyId/checklist/rooms',
  summary: 'Add a room to a checklist',
  params: ofProperty,
  body: roomDetails,
  response: z.object({ id }),
  topics: ['checklists'],
});

export const renameRoom = defineCall({
  method: 'PATCH',
  path: '/properties/:propertyId/checklist/rooms/:roomId',
  summary: 'Rename a room',
  params: ofRoom,
  body: roomDetails,
  response: nothing,
  topics: ['checklists'],
});

export const moveRoom = defineCall({
  method: 'PUT',
  path: '/properties/:propertyId/checklist/rooms/:roomId/place',
  summary: 'Move a room up or down the checklist',
  params: ofRoom,
  body: z.object({ position }),
  response: nothing,
  topics: ['checklists'],
});

export const deleteRoom = defineCall({
  method: 'DELETE',
  path: '/properties/:propertyId/checklist/rooms/:roomId',
  summary: 'Delete a room with its tasks',
  params: ofRoom,
  response: nothing,
  topics: ['checklists'],
});

export const addTask = defineCall({
  method: 'POST',
  path: '/properties/:propertyId/checklist/tasks',
  summary: 'Add a task in the organiser’s own words',
  params: ofProperty,
  body: taskDetails,
  response: z.object({ id }),
  topics: ['checklists'],
});

export const editTask = defineCall({
  method: 'PATCH',
  path: '/properties/:propertyId/checklist/tasks/:taskId',
  summary: 'Change a task’s title, room, frequency or need of a photo',
  params: ofTask,
  body: taskDetails.partial(),
  response: nothing,
  topics: ['checklists'],
});

export const moveTask = defineCall({
  method: 'PUT',
  path: '/properties/:propertyId/checklist/tasks/:taskId/place',
  summary: 'Move a task within its room, or into another',
  params: ofTask,
  body: z.object({ roomId: id, position }),
  response: nothing,
  topics: ['checklists'],
});

export const deleteTask = defineCall({
  method: 'DELETE',
  path: '/properties/:propertyId/checklist/tasks/:taskId',
  summary: 'Delete a task',
  params: ofTask,
  response: nothing,
  topics: ['checklists'],
});

export const addLibraryTask = defineCall({
  method: 'POST',
  path: '/properties/:propertyId/checklist/library',
  summary: 'Add a library task, or an edited copy of it, to one room or to all its usual rooms',
  params: ofProperty,
  body: taskDetails.partial().extend({ key: libraryKey }),
  response: additionsShape,
  topics: ['checklists'],
});

export const skipLibraryTask = defineCall({
  method: 'PUT',
  path: '/properties/:propertyId/checklist/library/skipped',
  summary: 'Skip a library task for this property, or bring it back',
  params: ofProperty,
  body: z.object({ key: libraryKey, skipped: z.boolean() }),
  response: nothing,
  topics: ['checklists'],
});
