// The production backend as a child process, except that it finds feeds and management software on this machine.
import { buildBackend } from '@/backend/src/backend';
import { readSettings } from '@/backend/src/platform/settings';
import { runningClock } from '@/backend/src/services/clock';
import { publicOnlyClient } from '@/backend/src/services/outbound';
import { productionServices } from '@/backend/src/services/production';
import { LOOPBACK } from '@/dev/loopback';

const { clockOffset, work, vendorUrls } = JSON.parse(process.argv[2]);
const settings = readSettings(process.env);
const backend = await buildBackend(settings, {
  ...(await productionServices(settings)),
  clock: runningClock(() => Date.now() + clockOffset),
  vendorUrls,
  outbound: publicOnlyClient([LOOPBACK]),
});
const port = await backend.listen();
if (work) await backend.work();

process.on('disconnect', () => process.exit());
process.on('message', () =>
  process.send({ nowMb: process.memoryUsage.rss() / 2 ** 20, peakMb: process.resourceUsage().maxRSS / 1024 }),
);
process.send(port);
