// Exports the app for every platform, and fails if a production bundle holds a file from dev/ or test/.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, resolve } from 'node:path';

import { expoExport } from './expo';

const APP = 'dist/bundles';
const NOT_FOR_PRODUCTION = /^(dev|test|node_modules[\\/]@stayswept[\\/]dev)[\\/]/;

/** `entry` must be among a bundle's sources, which shows that its source maps were read rightly. */
const bundles = [
  ...['ios', 'android', 'web'].map((name) => ({
    name,
    folder: `${APP}/_expo/static/js/${name}`,
    entry: 'index.ts',
  })),
  { name: 'backend', folder: 'backend/dist', entry: join('backend', 'src', 'backend.ts') },
];

/** The files that a folder's bundles were made from, as paths from the project's root. */
function sourcesIn(folder: string): string[] {
  const maps = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .map((name) => join(folder, name));
  return maps.flatMap((map) => {
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(map, 'utf8'));
    // Metro writes a path from the project's root with a leading slash, and esbuild one from the map.
    return sources.map((source) =>
      source.startsWith('/') ? source.slice(1) : relative('.', resolve(dirname(map), source)),
    );
  });
}

function problemsOf({ name, folder, entry }: (typeof bundles)[number]): string[] {
  if (!existsSync(folder)) return [`${name}: ${folder} is missing. Run \`npm run build\` first.`];
  const sources = sourcesIn(folder);
  if (!sources.includes(entry)) return [`${name}: its source maps do not name ${entry}.`];
  console.log(`${name}: checked ${sources.length} source files`);
  return sources
    .filter((source) => NOT_FOR_PRODUCTION.test(source))
    .map((source) => `${name} holds ${source}.`);
}

// The Hermes compiler for Linux is an x86-64 program.
const lacksHermesCompiler = process.platform === 'linux' && process.arch !== 'x64';
expoExport(APP, ['--platform', 'all', '--source-maps', ...(lacksHermesCompiler ? ['--no-bytecode'] : [])]);

const problems = bundles.flatMap(problemsOf);
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
