import { expect, it, vi } from 'vitest';

import { transact } from '@/backend/src/platform/transaction';

import { backendForFile } from '../../support/shared-backend';

const backend = await backendForFile();
const audience = { userIds: ['somebody'] };

function aListener() {
  const refresh = vi.fn();
  return { refresh, ctx: { ...backend.ctx, live: { ...backend.ctx.live, refresh } } };
}

it('tells open apps of a change only once it has committed', async () => {
  const { ctx, refresh } = aListener();

  await transact(ctx, async (tx) => {
    tx.live.refresh(audience, ['team']);
    expect(refresh).not.toHaveBeenCalled();
  });

  expect(refresh).toHaveBeenCalledExactlyOnceWith(audience, ['team']);
});

it('tells them nothing of a change that was rolled back', async () => {
  const { ctx, refresh } = aListener();

  const failing = transact(ctx, async (tx) => {
    tx.live.refresh(audience, ['team']);
    throw new Error('Refused.');
  });

  await expect(failing).rejects.toThrow('Refused.');
  expect(refresh).not.toHaveBeenCalled();
});
