import * as calls from '@/contract/calls';

import { aHost } from '../support/host';
import { aStaffedFlat, tell, tokenIn } from '../support/messages';
import { expect, test } from './support/fixtures';

const bannerOn = (page) => page.getByRole('log', { name: 'Notifications' });

test('a cleaner answers from the link in an SMS, signed out', async ({ backend, open }) => {
  const { cleaner, property, setCleaners, offer, read, texts } = await aStaffedFlat(
    backend,
    {},
    { defaultCleanerId: undefined },
  );
  const jobs = [];
  for (const day of [10, 12, 14, 16, 18]) jobs.push(await offer(`2027-03-${day}`));
  await setCleaners(property.id, cleaner.membershipId);
  await expect.poll(texts).toHaveLength(1);
  // The page speaks its reader's language, and not the phone's.
  const page = await open(null, `/o/${tokenIn(texts()[0])}`, { locale: 'de-DE' });
  const button = (name) => page.getByRole('button', { name, exact: true });

  await button('Accept').first().click();
  await expect(button('Accept all 4')).toBeVisible();

  await button('Other date').first().click();
  await page.getByRole('radio').first().click();
  await button('Send proposal').click();
  await expect(button('Accept all 3')).toBeVisible();

  await page.getByText('Harbour Loft').first().click();
  await button('I can’t take this job').click();
  await page.getByText('I’m away').click();
  await button('Decline job').click();
  await button('Accept all 2').click();
  await expect(page.getByText('Thank you, that’s everything')).toBeVisible();

  expect(await Promise.all(jobs.map(({ id }) => read(id)))).toMatchObject([
    { status: 'accepted' },
    { status: 'proposed' },
    { status: 'pending', cleaner: null },
    { status: 'accepted' },
    { status: 'accepted' },
  ]);
  await page.reload();
  await expect(page.getByText('Nothing left to answer here')).toBeVisible();
  await button('Open Stayswept').click();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
});

test('a notice missed while disconnected shows on return, and opens in its own role', async ({
  backend,
  open,
}) => {
  const { cleaner } = await aStaffedFlat(backend);
  const ownFirm = await aHost(
    backend,
    { phone: cleaner.phone, name: 'Inês Carvalho', role: 'cleaner' },
    'Brilho',
  );
  const page = await open(cleaner, '/inbox');
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByLabel('Unread', { exact: true })).toBeHidden();

  await page.context().setOffline(true);
  backend.ctx.live.disconnect({ userIds: [cleaner.id] });
  await tell(backend, { kind: 'madeOwner', to: 'owners', organisationId: ownFirm.organisationId });
  await page.context().setOffline(false);

  await expect(page.getByLabel('Unread', { exact: true })).toHaveCount(1);
  await bannerOn(page).getByText('You are now an owner of Brilho').click();
  await expect(page.getByRole('heading', { name: 'Team', exact: true })).toBeVisible();
});

test('a cleaner adds an e-mail address and chooses what is sent where', async ({ backend, open }) => {
  const cleaner = await backend.signIn({ role: 'cleaner' });
  const page = await open(cleaner, '/settings/notifications');
  const tick = (name) => page.getByRole('checkbox', { name });
  await expect(tick('New jobs: SMS')).toBeChecked();

  await page.getByText('Add an e-mail address').click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(' Ines@Example.com');
  await page.getByRole('button', { name: 'Send a code' }).click();
  await expect(page.getByText('We sent a six-digit code to ines@example.com.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(backend.mail[0].text.match(/\d{6}/)[0]);
  await page.getByRole('button', { name: 'Confirm address' }).click();
  await expect(tick('New jobs: E-mail')).toBeChecked();

  await tick('New jobs: SMS').click();
  await tick('Reminders: E-mail').click();
  await expect
    .poll(() => cleaner.call(calls.getNoticeSettings))
    .toMatchObject({ channels: { offers: ['email', 'sms'], changes: ['email'], reminders: [] } });
});
