import { type AnyInput, type Call, type CallResponse, RETRY_HEADER } from '@/contract/call';
import { newId } from '@/device/new-id';

import { request } from './client';
import { isUnreachable } from './errors';

/** How long a call shows a spinner before it offers a retry. */
export const SLOW_AFTER_MS = 10_000;

/** The last write, if it got no answer and so may or may not have been done. */
let unanswered: { content: string; key: string } | undefined;

/** Sending the last write again after no answer reuses its key, so the backend does not do it twice. */
export async function write<C extends Call>(call: C, input: AnyInput | undefined): Promise<CallResponse<C>> {
  const content = JSON.stringify([call.method, call.path, input]);
  const key = unanswered?.content === content ? unanswered.key : newId();
  unanswered = undefined;
  try {
    return await request(call, input, {
      headers: { [RETRY_HEADER]: key },
      ...(!call.slow && { timeout: SLOW_AFTER_MS }),
    });
  } catch (error) {
    if (isUnreachable(error)) unanswered = { content, key };
    throw error;
  }
}
