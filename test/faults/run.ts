// `npm run faults [NAME...]`. Every part runs on loopback and a scratch database, and ends by itself.
import { startBackend } from '../support/backend';
import { limits } from './limits';
import { outages } from './outages';
import { restore } from './restore';

const chosen = process.argv.slice(2);

for (const part of [restore, limits, outages].filter(
  ({ name }) => chosen.length === 0 || chosen.includes(name),
)) {
  const backend = await startBackend();
  console.log(`${part.name}: ${await part(backend).finally(() => backend.close())}`);
}
