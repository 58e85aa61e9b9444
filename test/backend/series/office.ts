import * as calls from '@/contract/calls';
import type { TestBackend } from '@/test/support/backend';
import { aHost } from '@/test/support/host';
import { addSeries, EVERY_WEDNESDAY, scheduleOf, type SeriesBody } from '@/test/support/schedules';

/** An office whose default cleaner has been offered a series. */
export async function anOffice(
  backend: TestBackend,
  body: Partial<SeriesBody> = {},
  timeZone = 'Europe/Lisbon',
) {
  const host = await aHost(backend);
  const cleaner = await host.addCleaner();
  const property = await host.addProperty({
    kind: 'office',
    timeZone,
    defaultCleanerId: cleaner.membershipId,
  });
  await addSeries(host.owner, property.id, body);

  const dates = async () =>
    (await scheduleOf(host.owner, host.organisationId)).filter(({ status }) => status !== 'cancelled');
  const on = async (day: string) => (await dates()).filter((date) => date.day === day)[0];
  return {
    ...host,
    cleaner,
    property,
    dates,
    on,
    days: async () => (await dates()).map(({ day }) => day),
    changeFrom: async (day: string, change: Partial<SeriesBody>) =>
      host.owner.call(calls.changeSeries, {
        params: { cleaningId: (await on(day)).id },
        body: { ...EVERY_WEDNESDAY, ...body, day, ...change },
      }),
    /** Runs the sweep a week later, which adds Wednesday 2 June. */
    async aWeekPasses() {
      backend.clock.set('2027-03-08T09:00Z');
      await Promise.all([backend.sweep(), backend.sweep()]);
    },
  };
}
