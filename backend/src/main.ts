import { setTimeout } from 'node:timers';

import { buildBackend } from './backend';
import { exitOnSetupError, readSettings } from './platform/settings';
import { productionServices } from './services/production';

const SHUTDOWN_GRACE_MS = 25_000;

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const backend = await buildBackend(settings, await productionServices(settings));
  const port = await backend.listen();
  await backend.work();
  backend.ctx.log.info({ port }, 'Stayswept is running');

  // The listeners stay, since a signal to the process group comes a second time from npm.
  const signal = await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  backend.ctx.log.info({ signal }, 'shutting down');
  setTimeout(() => process.exit(1), SHUTDOWN_GRACE_MS).unref();
  await backend.close();
}

await serve().catch(exitOnSetupError);
