import { aHost } from '../support/host';
import { scheduleOf } from '../support/schedules';
import { expect, test } from './support/fixtures';
import { tap } from './support/taps';

test('a write whose reply never comes can be tried again, and is done once', async ({ backend, open }) => {
  const { owner, organisationId, addProperty } = await aHost(backend);
  await addProperty();
  const page = await open(owner, '/new-cleaning');
  await page.route('**/api/properties/*/cleanings', (route) => route.fetch(), { times: 1 });

  await tap(page, 'Add cleaning');
  await expect(page.getByText('Check your connection and try again.')).toBeVisible({ timeout: 30_000 });
  await tap(page, 'Add cleaning');

  await expect(page.getByText('Cleaning added for Monday 1 March')).toBeVisible();
  expect(await scheduleOf(owner, organisationId)).toHaveLength(1);
});
