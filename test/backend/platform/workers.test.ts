import { expect, it, onTestFinished } from 'vitest';

import { startInbox } from '@/dev/inbox';
import { newPhone } from '@/test/support/backend';
import { startBackendProcess } from '@/test/support/backend-process';
import { aHost } from '@/test/support/host';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile();

it('goes on working when the database fails just as a job ends', async () => {
  await backend.ctx.pool.query(`
    create function fail() returns trigger language plpgsql as $$ begin raise 'connection cut'; end $$;
    create trigger fail before delete on graphile_worker._private_jobs execute function fail()`);
  const inbox = await startInbox();
  const server = await startBackendProcess(backend, {
    work: true,
    smtpUrl: inbox.smtpUrl,
    settings: { LOG_LEVEL: 'silent' },
  });
  onTestFinished(() => Promise.all([server.kill(), inbox.close()]));
  const { invite } = await aHost(backend);

  for (const phone of [newPhone(), newPhone()]) {
    await invite({ phone });
    await expect.poll(() => inbox.lastTextTo(phone)).toBeDefined();
  }
  expect(server.hasCrashed()).toBe(false);
});
