import { createServer } from 'node:http';

import { expect, it, onTestFinished } from 'vitest';

import { createLog } from '@/backend/src/platform/log';
import { openSocketServer } from '@/backend/src/platform/sockets';
import { createScratchDatabase } from '@/dev/databases';

it('can be closed straight after it has opened', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);

  const sockets = await openSocketServer(database.url, createLog('silent'));
  sockets.io.attach(createServer());

  await expect(sockets.close()).resolves.toBeUndefined();
});
