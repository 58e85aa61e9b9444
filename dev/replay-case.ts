import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { z } from 'zod';

import { SetupError } from '@/backend/src/platform/settings';
import { propertyDetails } from '@/contract/properties/shapes';

const answerShape = z.object({
  status: z.int().min(200).max(599),
  headers: z.record(z.string(), z.coerce.string()).optional(),
  file: z.string().optional(),
});

const stepShape = z.object({
  now: z.iso.datetime({ offset: true }),
  feeds: z.record(z.string(), z.union([z.string(), answerShape], 'Expected a file name or {"status": 503}')),
});

const caseShape = z.object({
  property: propertyDetails.partial().default({}),
  steps: z
    .array(stepShape)
    .refine(
      (steps) => steps.every(({ now }, index) => Date.parse(now) >= Date.parse(steps[index - 1]?.now ?? now)),
      'Expected the steps in order of time',
    ),
});

/** What a feed's host answers. */
export interface Answer {
  status: number;
  headers?: Record<string, string>;
  body?: Buffer | string;
}

export interface FeedCase {
  name: string;
  property: z.infer<typeof caseShape>['property'];
  steps: { now: string; answers: Map<string, Answer> }[];
}

function readCaseFile(folder: string, name: string): Promise<Buffer> {
  return readFile(join(folder, name)).catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupError(`${folder} is not a whole feed case: ${name} cannot be read (${code}).`);
  });
}

function parseCase(path: string, bytes: Buffer): z.infer<typeof caseShape> {
  try {
    return caseShape.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    const problem = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new SetupError(`${path} is not valid:\n${problem}`);
  }
}

/** Reads a folder with a `case.json` and the files that it names. */
export async function loadCase(folder: string): Promise<FeedCase> {
  const written = parseCase(join(folder, 'case.json'), await readCaseFile(folder, 'case.json'));
  const steps: FeedCase['steps'] = [];
  for (const { now, feeds } of written.steps) {
    const answers = new Map<string, Answer>();
    for (const [name, feed] of Object.entries(feeds)) {
      const { file, ...answer } = typeof feed === 'string' ? { status: 200, file: feed } : feed;
      answers.set(name, { ...answer, body: file && (await readCaseFile(folder, file)) });
    }
    steps.push({ now, answers });
  }
  return { name: basename(folder), property: written.property, steps };
}
