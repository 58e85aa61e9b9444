import { runningClock } from '@/backend/src/services/clock';

import { startExpo } from './expo';
import { freePort } from './loopback';
import { sampleWorld } from './memory/samples';
import { buildMemoryServer } from './memory/server';

const world = sampleWorld(runningClock());
const server = await buildMemoryServer(world, (phone, code) =>
  console.log(`Sign-in code for ${phone}: ${code}`),
);
const [appPort, apiPort] = [await freePort(8081), await freePort(3000)];
// On every interface, so that a phone on the same network can reach it.
await server.listen({ host: '0.0.0.0', port: apiPort });
startExpo(appPort, apiPort);

console.log(`
Stayswept, without a database   http://localhost:${appPort}

Sign in as one of these. Each code is printed here, and nothing is kept after you stop.
${[...world.users.values()].map(({ phone, name, role }) => `  ${phone}  ${name}, ${role}`).join('\n')}
`);
