import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { createLog } from '@/backend/src/platform/log';
import { API_PREFIX } from '@/contract/call';
import * as calls from '@/contract/calls';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile();

async function rename(body) {
  const { token } = await backend.signIn();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const response = await fetch(`${backend.url}/api/account`, { method: 'PATCH', headers, body });
  return { status: response.status, ...(await response.json()) };
}

it('takes a request of 1 MB, and names the limit for a larger one', async () => {
  const ofSize = (bytes) => '{"name":"Ana"}'.padEnd(bytes);
  expect(await rename(ofSize(2 ** 20))).toMatchObject({ status: 200, name: 'Ana' });
  expect(await rename(ofSize(2 ** 20 + 1))).toMatchObject({
    status: 413,
    message: expect.stringContaining('1 MB'),
  });
});

it('refuses broken JSON and names a field that is not valid', async () => {
  expect(await rename('{"name":')).toMatchObject({ status: 400, code: 'server.unreadable' });
  expect(await rename('{"name":"  "}')).toMatchObject({ status: 400, values: { field: 'name' } });
});

it('stores pasted text without what PostgreSQL cannot hold, and keeps emoji', async () => {
  expect(await rename(JSON.stringify({ name: ' Ine\u0302s\0 \ud83d🧹 ' }))).toMatchObject({
    name: 'Inês 🧹',
  });
});

it('describes every call of the contract in its OpenAPI document', async () => {
  const { paths } = await (await fetch(`${backend.url}/api/openapi.json`)).json();
  for (const { method, path, summary } of Object.values(calls)) {
    expect(paths[API_PREFIX + path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()], path).toMatchObject({
      summary,
    });
  }
});

it('answers health checks, with security headers', async () => {
  const response = await fetch(`${backend.url}/api/health/ready`);
  expect(await response.json()).toEqual({ ok: true });
  expect(response.headers.get('content-security-policy')).toContain("script-src 'self'");
  expect(response.headers.get('referrer-policy')).toBe('no-referrer');
});

it('logs an error without the numbers, codes, tokens and links in it', async () => {
  const { token } = await backend.signIn();
  const secrets = [
    '+351912345678',
    '482913',
    token,
    'https://calendar.example/ical/a.ics?s=key',
    'ana@mail.example',
  ];
  let written = '';
  const log = createLog('error', { write: (line) => (written += line) });

  log.error(
    { err: Object.assign(new Error(`Refused: ${secrets.join(', ')}`), { config: secrets }) },
    'failed',
  );
  log.error(
    { err: await backend.ctx.db.execute(sql`select ${'Gate B'}::text, 1 / 0`).catch((error) => error) },
    'failed',
  );

  expect(written).toContain('division by zero');
  for (const secret of [...secrets, 'Gate B'])
    expect(written.replace(/"time":\d+/g, '')).not.toContain(secret);
});
