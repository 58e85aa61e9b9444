// The in-memory server, in a process of its own: Jest's React Native environment is no place for a server.
import { LOOPBACK } from '@/dev/loopback';
import { sampleWorld } from '@/dev/memory/samples';
import { buildMemoryServer } from '@/dev/memory/server';
import { setClock } from '@/dev/set-clock';

const world = sampleWorld(setClock(process.argv[2] ?? ''));
const server = await buildMemoryServer(world, (_, code) => process.send?.(code));
process.send?.(await server.listen({ host: LOOPBACK, port: 0 }));
process.on('disconnect', () => process.exit());
