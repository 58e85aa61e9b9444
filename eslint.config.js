import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';

/** What each folder may import, besides itself. */
const STANDS_ON = {
  contract: [],
  locales: ['contract'],
  backend: ['contract', 'locales'],
  utils: ['contract', 'locales'],
  device: ['contract', 'locales', 'utils'],
  api: ['contract', 'locales', 'utils', 'device'],
  store: ['contract', 'locales', 'utils', 'device', 'api'],
  components: ['contract', 'locales', 'utils', 'device', 'api', 'store'],
  app: ['contract', 'locales', 'utils', 'device', 'api', 'store', 'components'],
};

/** Each of the backend's folders imports only those before it. */
const BACKEND_ORDER = `database platform services accounts access places notices teams properties checklists
  cleanings entry-codes supplies media job-runs series calendars portfolio management delivery reminders
  reports chat recruiting billing schedules offboarding`
  .split(/\s+/)
  .map((folder) => `backend/src/${folder}`);

const folders = [...Object.keys(STANDS_ON), 'dev', 'test', 'tools'];
const zones = [
  { target: 'index.ts', from: ['backend', 'dev', 'test'] },
  { target: 'dev', from: 'test' },
  ...Object.entries(STANDS_ON).map(([target, allowed]) => ({
    target,
    from: folders.filter((folder) => folder !== target && !allowed.includes(folder)),
  })),
  ...BACKEND_ORDER.slice(0, -1).map((target, place) => ({ target, from: BACKEND_ORDER.slice(place + 1) })),
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/ignore': ['node_modules'],
      'import/cache': { lifetime: 600 },
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc' },
        },
      ],
      // The type checker does these, far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-console': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }] },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // Drizzle infers row types from its column builders.
    files: ['backend/src/database/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['dev/**', 'test/**', 'tools/**', 'backend/src/operator.ts'], rules: { 'no-console': 'off' } },
]);
