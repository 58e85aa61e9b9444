import * as calls from '@/contract/calls';
import type { Room } from '@/contract/checklists/shapes';

import { requireOrganiserAt } from '../access/rights';
import type { PropertyRow } from '../database/schema/properties';
import type { Capability } from '../platform/capability';
import type { Context } from '../platform/context';
import { route } from '../platform/route';
import { transact, type Transaction } from '../platform/transaction';
import type { Viewer } from '../platform/viewer';
import { lockProperty, organisedProperty } from '../properties/load';
import { announceChange, editChecklist, setSkipped } from './change';
import { copyChecklist } from './copy';
import * as edits from './edits';
import { loadChecklist } from './load';

interface Request {
  ctx: Context;
  viewer: Viewer;
  params: { propertyId: string };
}

function asOrganiser<Result>(
  { ctx, viewer, params }: Request,
  act: (tx: Transaction, property: PropertyRow) => Promise<Result>,
): Promise<Result> {
  return transact(ctx, async (tx) => {
    const property = await lockProperty(tx, params.propertyId);
    requireOrganiserAt(viewer, property);
    const result = await act(tx, property);
    await announceChange(tx, property);
    return result;
  });
}

function edit<Result>(request: Request, change: (rooms: Room[]) => Result): Promise<Result> {
  return asOrganiser(request, (tx, { id }) => editChecklist(tx, id, change));
}

export const checklistsCapability: Capability = {
  routes: [
    route(calls.getChecklist, async ({ ctx, viewer, params }) => {
      const property = await organisedProperty(ctx, viewer, params.propertyId);
      return loadChecklist(ctx, property.id);
    }),
    route(calls.copyChecklist, (input) =>
      asOrganiser(input, async (tx, property) => {
        const source = await organisedProperty(tx, input.viewer, input.body.fromPropertyId);
        return copyChecklist(tx, { from: source.id, to: property.id });
      }),
    ),
    route(calls.addRoom, (input) => edit(input, (rooms) => edits.addRoom(rooms, input.body.name))),
    route(calls.renameRoom, (input) =>
      edit(input, (rooms) => edits.renameRoom(rooms, input.params.roomId, input.body.name)),
    ),
    route(calls.moveRoom, (input) =>
      edit(input, (rooms) => edits.moveRoom(rooms, input.params.roomId, input.body.position)),
    ),
    route(calls.deleteRoom, (input) => edit(input, (rooms) => edits.deleteRoom(rooms, input.params.roomId))),
    route(calls.addTask, (input) => edit(input, (rooms) => edits.addTask(rooms, input.body))),
    route(calls.editTask, (input) =>
      edit(input, (rooms) => edits.editTask(rooms, input.params.taskId, input.body)),
    ),
    route(calls.moveTask, (input) =>
      edit(input, (rooms) => edits.moveTask(rooms, input.params.taskId, input.body)),
    ),
    route(calls.deleteTask, (input) => edit(input, (rooms) => edits.deleteTask(rooms, input.params.taskId))),
    route(calls.addLibraryTask, (input) =>
      edit(input, (rooms) => edits.addLibraryTask(rooms, input.body.key, input.body)),
    ),
    route(calls.skipLibraryTask, (input) =>
      asOrganiser(input, (tx, { id }) => setSkipped(tx, id, input.body.key, input.body.skipped)),
    ),
  ],
};
