import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { beforeAll, describe, expect, test } from 'vitest';

import type { StepResult } from '@/dev/replay-player';

const FIXTURES = join(import.meta.dirname, '../../fixtures/feeds');
const CASES = readdirSync(FIXTURES);

const replay = (folders: string[], TZ = 'UTC') =>
  promisify(execFile)('npm', ['run', '--silent', 'replay', '--', ...folders], {
    cwd: FIXTURES,
    env: { ...process.env, TZ },
  });

describe.each(['UTC', 'Pacific/Kiritimati', 'America/Santiago'])('with the process in %s', (zone) => {
  let results: StepResult[];
  const stepsOf = (name: string) => results.filter((result) => result.case === name);

  beforeAll(async () => {
    const { stdout } = await replay(CASES, zone);
    results = stdout
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line));
  }, 180_000);

  test.each(CASES)('%s', (name) => {
    const { steps } = JSON.parse(readFileSync(join(FIXTURES, name, 'case.json'), 'utf8'));
    expect(stepsOf(name)).toMatchObject(steps.map((step: { expect: object }) => step.expect));
  });

  test.each(['airbnb-dates-moved', 'booking-start-trimmed-daily', 'vrbo-extended-with-new-uid'])(
    '%s keeps one and the same cleaning',
    (name) => {
      const ids = stepsOf(name).flatMap(({ cleanings }) => cleanings.map(({ id }) => id));
      expect(new Set(ids).size).toBe(1);
    },
  );
});

test('one run takes more folders than an address may have sign-in codes in an hour', async () => {
  const { stdout } = await replay(Array(31).fill('outlook-windows-zone-name'));
  expect(stdout.trimEnd().split('\n')).toHaveLength(31);
}, 180_000);

test('a folder that is no case gets one sentence, and nothing is played', async () => {
  await expect(replay(['airbnb-back-to-back', 'nowhere'])).rejects.toMatchObject({
    stdout: '',
    stderr: `${join(FIXTURES, 'nowhere')} is not a whole feed case: case.json cannot be read (ENOENT).\n`,
  });
});
