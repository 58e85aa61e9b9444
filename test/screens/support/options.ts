import { parseArgs } from 'node:util';

import { z } from 'zod';

import { language } from '@/contract/shapes';

const USAGE = `npm run screens -- DIR [options]
  --only PATTERN           only the shots whose file names match
  --width 320|390|desktop  390 by default
  --language en|fr|es|de|it|pt
  --dark
  --tall                   a window tall enough to show a long screen whole
  --sharp                  at twice the resolution
  --state empty|failing    new accounts, or a backend that answers with errors
  --no-axe                 skip the accessibility check`;

const flag = z.boolean().default(false);

const optionsShape = z.object({
  folder: z.string(),
  only: z.string().default(''),
  width: z.enum(['320', '390', 'desktop']).default('390'),
  language: language.default('en'),
  state: z.enum(['full', 'empty', 'failing']).default('full'),
  dark: flag,
  tall: flag,
  sharp: flag,
  'no-axe': flag,
});

export type Options = z.infer<typeof optionsShape>;

export function readOptions() {
  const [text, boolean] = [{ type: 'string' }, { type: 'boolean' }] as const;
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        only: text,
        width: text,
        language: text,
        state: text,
        dark: boolean,
        tall: boolean,
        sharp: boolean,
        'no-axe': boolean,
      },
    });
    return optionsShape.parse({ ...values, folder: positionals[0] });
  } catch {
    console.error(USAGE);
    process.exit(2);
  }
}
