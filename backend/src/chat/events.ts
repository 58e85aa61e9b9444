import type { Socket } from 'socket.io';
import type { z } from 'zod';

import type { acknowledgementShape, ChatEvent } from '@/contract/chat/events';

import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';

/** Answers one socket event of the contract, as a route answers a call. */
export function answerEvent<Event extends ChatEvent>(
  ctx: Context,
  socket: Socket,
  event: Event,
  answer: (payload: z.output<Event['payload']>) => Promise<z.output<Event['answer']>>,
): void {
  async function outcomeOf(payload: unknown): Promise<z.infer<typeof acknowledgementShape>> {
    try {
      const { data, error } = event.payload.safeParse(payload);
      if (error) throw new Refusal(400, 'server.invalid', { field: error.issues[0]?.path.join('/') ?? '' });
      return { answer: event.answer.parse(await answer(data as z.output<Event['payload']>)) };
    } catch (err) {
      const refusal = err instanceof Refusal ? err : new Refusal(500, 'server.failed');
      if (refusal !== err) ctx.log.error({ err, event: event.name }, 'socket event failed');
      return { status: refusal.status, refusal: refusal.toBody() };
    }
  }

  // A weak signal delivers several events at once. Taking turns keeps messages in the order typed.
  let turn = Promise.resolve();
  socket.on(event.name, (payload: unknown, acknowledge: unknown) => {
    turn = turn.then(async () => {
      const outcome = await outcomeOf(payload);
      if (typeof acknowledge === 'function') acknowledge(outcome);
    });
  });
}
