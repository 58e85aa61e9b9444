import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import * as calls from '@/contract/calls';
import { callerAt } from '@/dev/api-client';
import { createScratchDatabase } from '@/dev/databases';

import type { TestBackend } from '../support/backend';
import { startBackendProcess } from '../support/backend-process';
import { aJobToday, doJob, sha256 } from '../support/job-runs';

/** The backup and restore of docs/running-a-server.md, into an empty database and folder. */
export async function restore(backend: TestBackend) {
  const { owner, cleaner, property, params, setCode } = await aJobToday(backend, {
    Kitchen: [{ title: 'Oven', photoRequired: true }],
  });
  await setCode('4817');
  const [photo] = (await doJob(backend, cleaner, params.cleaningId)).media;

  const { DATABASE_URL, MEDIA_DIR, ENCRYPTION_KEY } = backend.ctx.settings;
  const [folder, database] = await Promise.all([
    mkdtemp(join(tmpdir(), 'stayswept-backup-')),
    createScratchDatabase(),
  ]);
  const [dump, media] = [join(folder, 'stayswept.dump'), join(folder, 'media')];
  let server;
  try {
    execFileSync('pg_dump', ['--format=custom', `--file=${dump}`, DATABASE_URL]);
    await cp(MEDIA_DIR, media, { recursive: true });
    execFileSync('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${database.url}`, dump]);
    server = await startBackendProcess(backend, {
      settings: { DATABASE_URL: database.url, MEDIA_DIR: media, ENCRYPTION_KEY },
    });

    const { code } = await callerAt(server.url, owner.token)(calls.revealEntryCode, {
      params: { propertyId: property.id },
    });
    const [{ path }] = (await callerAt(server.url, cleaner.token)(calls.getJob, { params })).media;
    assert.equal(code, '4817');
    assert.equal(sha256(await buffer((await fetch(server.url + path)).body)), photo.sha256);
    return 'A server restored from a backup has its sessions, its entry code and its photo.';
  } finally {
    await server?.kill();
    await Promise.all([database.drop(), rm(folder, { recursive: true })]);
  }
}
