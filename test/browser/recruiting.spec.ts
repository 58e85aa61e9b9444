import * as calls from '@/contract/calls';

import { aJob } from '../support/cleanings';
import { aHost } from '../support/host';
import { aPhoto } from '../support/job-runs';
import { aRecruiter } from '../support/recruiting';
import { expect, test } from './support/fixtures';

/** The last is on top, where a sheet repeats a button of the screen under it. */
const press = (page, name) => page.getByRole('button', { name, exact: true }).last().tap();
const shown = (page, text) => expect(page.getByText(text, { exact: true }).filter({ visible: true }));

async function goThrough(page, steps) {
  for (const step of steps) {
    await press(page, 'Next');
    await shown(page, `Step ${step} of 6`).toBeVisible();
  }
}

async function say(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await press(page, 'Send');
}

test('acceptance 11: nobody is within 5 km, and widening to 50 km lists cleaners by distance', async ({
  backend,
  open,
}) => {
  const { owner, property, aNeighbour } = await aRecruiter(backend);
  await aNeighbour('Rui Costa', 40);
  await aNeighbour('Ana Pereira', 8);
  await aNeighbour('Eva Lima', 20);

  const page = await open(owner, `/properties/${property.id}/team`);
  await page.getByRole('button', { name: 'Recruit nearby' }).tap();
  await page.getByRole('radio', { name: '5 km', exact: true }).tap();
  await shown(page, 'No cleaners here yet — widen the radius').toBeVisible();
  await page.getByRole('radio', { name: '50 km' }).tap();
  await expect(page.getByText(/km away/)).toHaveText([8, 20, 40].map((km) => `${km} km away · 0 cleanings`));
});

test('a cleaner makes a profile, and a request leads to interest, a chat, a hire and a first offer', async ({
  backend,
  open,
}) => {
  const { owner, addProperty } = await aHost(backend);
  const property = await addProperty();
  const ana = await backend.signIn({ name: 'Ana Pereira', role: 'cleaner' });
  const phone = await open(ana, '/find-jobs');
  await press(phone, 'Set up my profile');
  await press(phone, 'Next');
  await shown(phone, 'Where do you live?').toBeVisible();
  await press(phone, 'Next');
  await shown(phone, 'Choose your town from the list, or use your location.').toBeVisible();
  await phone.getByLabel('Your town').fill('amadora');
  await phone
    .getByRole('button', { name: /^Amadora/ })
    .first()
    .tap();
  await goThrough(phone, [3, 4, 5, 6]);
  const chooser = phone.waitForEvent('filechooser');
  await press(phone, 'Choose a photo');
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await aPhoto() });
  await shown(phone, 'Remove').toBeVisible();
  await press(phone, 'Save my profile');
  await shown(phone, 'No requests near you right now').toBeVisible();

  const office = await open(owner, `/properties/${property.id}/recruit`);
  await expect(office.locator('img[src*="/api/files"]')).toHaveJSProperty('naturalWidth', 640);
  await press(office, 'Send request');
  await office.getByLabel(/What are you looking for/).fill('Saturdays, mostly.');
  await press(office, 'Send');

  await press(phone, 'I’m interested');
  await say(phone, 'My Saturdays are free.');
  await office.getByRole('button', { name: /Ana Pereira.*Open chat/ }).tap();
  await shown(office, 'My Saturdays are free.').toBeVisible();
  await say(office, 'Wonderful, welcome!');
  await shown(phone, 'Wonderful, welcome!').toBeVisible();

  await office.reload();
  await press(office, 'Hire');
  await office.getByRole('dialog').getByRole('button', { name: 'Hire' }).tap();
  await press(office, 'Offer a cleaning');
  await press(office, 'Add cleaning');
  await expect.poll(async () => (await ana.call(calls.getAgenda)).offers).toHaveLength(1);

  await phone.goto('/today');
  await shown(phone, 'Lisbon · 9 km from home').toBeVisible();
  await press(phone, 'Accept');
  await shown(phone, 'Job accepted').toBeVisible();
});

test('a team chats from a cleaning, and a gap in the signal loses and doubles nothing', async ({
  backend,
  open,
}) => {
  const { owner, cleaner, cleaning } = await aJob(backend);
  const office = await open(owner, `/cleanings/${cleaning.id}`);
  const phone = await open(cleaner, '/today');
  await press(office, 'Message');
  await say(office, 'Are you all set?');
  await phone.getByRole('tab', { name: /Chat, 1/ }).tap();
  await phone.getByRole('button', { name: /^Tagus Stays.*Are you all set/ }).tap();
  await shown(phone, /^Olivia.* · Today/).toBeVisible();

  await phone.context().setOffline(true);
  await say(phone, 'Yes, all set.');
  await say(office, 'The key is in the box.');
  await shown(phone, 'Not sent').toBeVisible();
  await phone.context().setOffline(false);
  await shown(phone, 'The key is in the box.').toHaveCount(1);
  await press(phone, 'Try again');
  await shown(office, 'Yes, all set.').toHaveCount(1);
  await shown(phone, 'Not sent').toHaveCount(0);
  await shown(phone, 'Yes, all set.').toHaveCount(1);
  await expect.poll(() => cleaner.call(calls.countUnreadMessages)).toEqual({ count: 0 });

  await phone.goto(`/jobs/${cleaning.id}`);
  await press(phone, 'Message');
  await shown(phone, 'The key is in the box.').toBeVisible();
});

test('an invited cleaner skips all but the name, and is not listed', async ({ backend, open }) => {
  const cleaner = await (await aHost(backend)).addCleaner();
  const page = await open(cleaner, '/profile');
  await page.getByRole('textbox').fill('Inês C.');
  await press(page, 'Skip the rest for now');
  await expect(page).toHaveURL('/today');
  expect(await cleaner.call(calls.getAccount)).toMatchObject({ name: 'Inês C.' });
  expect(await cleaner.call(calls.getCleanerProfile)).toEqual({ profile: null });
});

test('a cleaner moves home by location, leaves a chat and hides, and the organiser declines and closes', async ({
  backend,
  open,
}) => {
  const { owner, property, aNeighbour, sendRequest, search } = await aRecruiter(backend);
  const [ana, rui] = [await aNeighbour('Ana Pereira', 45), await aNeighbour('Rui Costa', 8)];
  await rui.showInterest((await sendRequest(20)).id);

  const geolocation = { latitude: property.lat, longitude: property.lng };
  const phone = await open(ana, '/find-jobs', { geolocation, permissions: ['geolocation'] });
  await press(phone, 'Cleaner profile');
  await goThrough(phone, [2]);
  await press(phone, 'Use my location');
  await expect(phone.getByLabel('Your town')).toHaveValue('Around your location');
  await goThrough(phone, [3, 4, 5, 6]);
  for (const name of ['Save my profile', 'I’m interested', 'More actions', 'Leave chat'])
    await press(phone, name);
  await shown(phone, 'Leave this chat?').toBeVisible();
  await press(phone, 'Leave chat');
  await phone.getByRole('switch').tap();
  await expect.poll(() => search(20)).toMatchObject({ total: 1 });

  const office = await open(owner, `/properties/${property.id}/recruit`);
  await press(office, 'Decline');
  await shown(office, 'Decline Rui Costa?').toBeVisible();
  await press(office, 'Decline');
  await shown(office, /^No replies yet/).toBeVisible();
  await press(office, 'Close request');
  await shown(office, 'Close this request?').toBeVisible();
  await press(office, 'Close request');
  await shown(office, 'Send request').toBeVisible();
});
