import type { Page } from '@playwright/test';

import { aHostAt, flat, reserved } from '../support/management';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('an owner connects a management account, imports its listings and disconnects it', async ({
  backend,
  open,
}) => {
  const host = await aHostAt(backend, 'hostaway', {
    listings: [flat(1, { name: 'Harbour Loft' }), flat(2)],
    bookings: [reserved(1, 5, 10), reserved(2, 3, 6, { listingId: 2 }), reserved(3, 6, 9, { listingId: 2 })],
  });
  const page = await open(host.owner, '/settings');
  await button(page, 'Management software').click();
  await button(page, 'Connect Hostaway').click();
  await page.getByLabel('Account ID').fill(host.account.key);
  await page.getByLabel('API key').fill('half-a-key');
  await button(page, 'Connect').click();
  await expect(page.getByText('Hostaway doesn’t accept this.')).toBeVisible();
  await expect(page.getByLabel('API key')).toHaveValue('half-a-key');
  await page.getByLabel('API key').fill(host.account.secret);
  await button(page, 'Connect').click();

  await expect(page.getByText('Link to Harbour Loft')).toBeVisible();
  await button(page, 'Import 2 listings').click();
  await page.getByLabel('Default cleaner for new properties').selectOption({ label: 'Inês Carvalho' });
  await button(page, 'Import').click();
  await expect(button(page, /^Flat 2\s*2\sstays/)).toBeVisible();
  await expect(button(page, /^Harbour Loft\s*1\sstay/)).toBeVisible();
  await expect.poll(host.texts).toEqual([expect.stringContaining('3 new jobs')]);

  await button(page, 'More actions').click();
  await button(page, /^Disconnect/).click();
  await expect(page.getByText('This cancels 3 future cleanings')).toBeVisible();
  await button(page, 'Disconnect').click();
  await expect(page.getByText('Connect your software once')).toBeVisible();
  expect(await host.days()).toEqual([]);
});

test('from a property’s Calendars tab, the ticked listing is linked to that property', async ({
  backend,
  open,
}) => {
  const host = await aHostAt(backend, 'beds24', {
    listings: [flat(1), flat(2)],
    bookings: [reserved(1, 5, 10)],
  });
  await host.connect();
  host.account.key = 'new-token';
  const page = await open(host.owner, `/properties/${host.property.id}/add-calendar`);
  await button(page, /^Connect management software/).click();
  await button(page, /^Beds24/).click();
  await page.getByRole('checkbox', { name: 'Flat 1' }).click();
  await button(page, 'Import 1 listing').click();
  await button(page, 'Import').click();

  await expect(page.getByText('Beds24 no longer accepts your key.')).toBeVisible();
  await button(page, 'Replace the key').click();
  await page.getByLabel('Long-life token or invite code').fill('new-token');
  await button(page, 'Save').click();
  await button(page, /^Flat 1\s*Harbour Loft · 1\sstay/).click();
  await expect(button(page, /10 March, Beds24 stay, Cleaning at 11:00/)).toBeVisible();
});
