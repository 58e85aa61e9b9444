import { randomUUID } from 'node:crypto';

import { type CallResponse, pathOf } from '@/contract/call';
import * as calls from '@/contract/calls';
import type { Action, ActionResult, Work } from '@/contract/job-runs/actions';
import type { Job } from '@/contract/job-runs/shapes';
import type { MediaStep } from '@/contract/media/shapes';
import { type Position, refusalShape } from '@/contract/shapes';

import { type Person, RefusedCall } from './api-client';

type Sending = Partial<Omit<Action, 'work'>>;

interface Subject {
  mediaId?: string;
  step?: MediaStep;
  taskId?: string;
}

/** What a cleaner's phone does with one job, for samples and tests. */
export interface JobClient {
  read(): Promise<Job>;
  /** Throws if the action is refused. */
  send(work: Work, sending?: Sending): Promise<ActionResult>;
  checkIn(position: Position | null, sending?: Sending): Promise<ActionResult>;
  upload(content: Buffer, subject?: Subject): Promise<CallResponse<typeof calls.uploadJobMedia>>;
}

export function jobClient({ url }: { url: string }, cleaner: Person, cleaningId: string): JobClient {
  const params = { cleaningId };
  const read: JobClient['read'] = () => cleaner.call(calls.getJob, { params });

  const send: JobClient['send'] = async (work, sending) => {
    const actions = [{ id: randomUUID(), ageMs: 0, offline: false, work, ...sending }];
    const [result] = (await cleaner.call(calls.recordJobActions, { params, body: { actions } })).results;
    if (result && !result.refusal) return result;
    throw new RefusedCall(calls.recordJobActions, 200, refusalShape.parse(result?.refusal));
  };

  return {
    read,
    send,
    checkIn: async (position, sending) =>
      send({ type: 'checkIn', position, checklist: (await read()).checklist }, sending),
    async upload(content, { mediaId = randomUUID(), taskId, step = taskId ? 'task' : 'extra' } = {}) {
      const body = new FormData();
      body.append('file', new Blob([new Uint8Array(content)]), 'shot');
      const query = new URLSearchParams({ step, ...(taskId && { taskId }) });
      const reply = await fetch(`${url}${pathOf(calls.uploadJobMedia, { cleaningId, mediaId })}?${query}`, {
        method: 'POST',
        headers: { authorization: `Bearer ${cleaner.token}` },
        body,
      });
      if (!reply.ok)
        throw new RefusedCall(calls.uploadJobMedia, reply.status, refusalShape.parse(await reply.json()));
      return calls.uploadJobMedia.response.parse(await reply.json());
    },
  };
}
