import type { KnipConfig } from 'knip';

const config: KnipConfig = {
  workspaces: {
    '.': {
      entry: [
        '**/*.web.{ts,tsx}',
        'test/bench/{run-one,*.bench}.ts',
        'test/screens/*.ts',
        'test/support/backend-child.ts',
      ],
    },
    backend: { entry: ['src/{main,operator}.ts'] },
    dev: { entry: ['app.config.ts', 'metro.config.cjs'] },
  },
};

export default config;
