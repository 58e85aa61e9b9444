import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';

import { sessions } from '@/backend/src/database/schema/accounts';
import * as calls from '@/contract/calls';
import { MINUTE } from '@/contract/time';

import { accept, addCleaning } from '../support/cleanings';
import { aJobToday, sha256 } from '../support/job-runs';
import { takePhoto } from './support/camera';
import { expect, test } from './support/fixtures';
import { step, task } from './support/job-screen';
import { readyForOffline } from './support/phone';
import { signIn } from './support/sign-in';
import { button } from './support/taps';

/** The keys in the phone's storage under which that text is kept. */
const keptUnder = (page: Page, text: string) => () =>
  page.evaluate(
    (wanted) => Object.keys(localStorage).filter((key) => localStorage[key].includes(wanted)),
    text,
  );

/** The server answers every request, and the phone never hears the first answer or each fifth after it. */
function loseReplies(page: Page) {
  return page.evaluate(() => {
    const counts = { actions: 0, media: 0 };
    const { open } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function (this: XMLHttpRequest, method: string, url: string) {
      const lane = url.match(/\/(actions|media)\b/)?.[1];
      if (lane && counts[lane]++ % 5 === 0)
        this.addEventListener('load', () => this.onerror(new ProgressEvent('error')));
      open.call(this, method, url, true);
    };
  });
}

test('a whole job done offline survives a restart, an expired token and lost replies', async ({
  backend,
  open,
  setTime,
}) => {
  const spots = (room: string) =>
    Array.from({ length: 10 }, (_, index) => ({ title: `${room} spot ${index}`, photoRequired: true }));
  const rooms = { Kitchen: spots('Kitchen'), Bathroom: spots('Bathroom') };
  const { cleaner, tasks, progress, stockSoap, soapInStock } = await aJobToday(backend, rooms);
  await stockSoap(10);
  const page = await open(cleaner, '/today', { serviceWorkers: 'allow' });
  await expect.poll(keptUnder(page, 'Kitchen spot 0')).toEqual(['offline-cache']);
  await readyForOffline(page);
  await page.context().setOffline(true);

  const photos: string[] = [];
  async function clean(room: keyof typeof rooms) {
    for (const { title } of rooms[room]) {
      await task(page, title).click();
      photos.push(sha256(await takePhoto(button(page, `Photo: ${title}`))));
    }
    await expect(page.getByText('Awaiting timestamp')).toHaveCount(10);
  }

  await page.getByRole('button', { name: 'Harbour Loft' }).click();
  await expect(button(page, 'Check in')).toBeVisible();
  await setTime('2027-03-01T11:00Z');
  await button(page, 'Check in').click();
  await page.getByRole('radio', { name: '3', exact: true }).click();
  await button(page, 'Next: Kitchen').click();
  await clean('Kitchen');
  await button(page, 'Restock').click();
  await button(page, 'More: Soap').click();
  await button(page, 'Save').click();

  await page.reload();
  await expect(page.getByText('10 of 20 tasks')).toBeVisible();
  await clean('Bathroom');
  await button(page, 'Next: Finish').click();
  await setTime('2027-03-01T12:40Z');
  await button(page, 'Finish job').click();
  await expect(page.getByText('Waiting to be sent: 24 updates and 20 photos').last()).toBeVisible();

  await setTime('2027-03-01T17:00Z');
  await backend.ctx.db
    .update(sessions)
    .set({ expiresAt: backend.clock.now() })
    .where(eq(sessions.userId, cleaner.id));
  await page.context().setOffline(false);
  await expect(page.getByRole('textbox', { name: 'Mobile number' })).toBeVisible();
  let uploads = 0;
  page.on('request', (request) => (uploads += Number(request.url().includes('/media/'))));
  await loseReplies(page);
  await signIn(page, backend, cleaner.phone);

  await expect.poll(async () => (await progress()).status, { timeout: 45_000 }).toBe('done');
  const { doneTaskIds, media, checkIn, finishedAt, addenda } = await progress();
  expect(uploads).toBeGreaterThan(20);
  expect(doneTaskIds).toEqual(tasks.map(({ id }) => id));
  expect(media.map((item) => item.sha256).sort()).toEqual(photos.sort());
  expect(Math.abs(Date.parse(finishedAt) - Date.parse(checkIn.at) - 100 * MINUTE)).toBeLessThan(MINUTE);
  expect(addenda).toEqual([]);
  expect(await soapInStock()).toBe(7);
});

test('the phone’s copy of the entry code opens the door offline, and is erased after the local day', async ({
  backend,
  open,
  setTime,
}) => {
  const { owner, cleaner, addProperty } = await aJobToday(backend);
  const { id: propertyId } = await addProperty({
    name: 'Piha Bach',
    timeZone: 'Pacific/Auckland',
    defaultCleanerId: cleaner.membershipId,
  });
  await owner.call(calls.setEntryCode, { params: { propertyId }, body: { code: 'K-4817' } });
  const { id } = await addCleaning(owner, propertyId, { day: '2027-03-02' });
  await accept(cleaner, id);

  await setTime('2027-03-02T23:50+13:00');
  const page = await open(cleaner, '/today', { serviceWorkers: 'allow' });
  await expect.poll(keptUnder(page, 'K-4817')).toEqual(['entry-codes']);
  await expect.poll(keptUnder(page, '"seal"')).toEqual(['offline-cache']);
  await readyForOffline(page);
  await page.context().setOffline(true);
  await page.goto(`/jobs/${id}`);
  await expect(page.getByText('K-4817')).toBeVisible();

  await setTime('2027-03-03T00:01+13:00');
  await expect(page.getByText('K-4817')).toBeHidden();
  await page.reload();
  await expect.poll(keptUnder(page, 'K-4817')).toEqual([]);

  await page.context().setOffline(false);
  const logged = async () =>
    (await owner.call(calls.listCodeLog, { params: { propertyId }, query: {} })).items.map(
      ({ kind }) => kind,
    );
  await expect.poll(logged).toEqual(['offlineView', 'offlineCopy', 'change']);
});

test('the copy follows a new code, and goes when the job is cancelled', async ({ backend, open }) => {
  const { owner, cleaner, params, setCode } = await aJobToday(backend);
  await setCode('K-4817');
  const page = await open(cleaner, '/today');
  await expect.poll(keptUnder(page, 'K-4817')).toEqual(['entry-codes']);

  backend.clock.advance(MINUTE);
  await setCode('K-2093');
  await expect.poll(keptUnder(page, 'K-2093')).toEqual(['entry-codes']);
  expect(await keptUnder(page, 'K-4817')()).toEqual([]);

  await owner.call(calls.cancelCleaning, { params });
  await expect.poll(keptUnder(page, 'K-2093')).toEqual([]);
});

test('signing out warns of unsent work, the next user sees none of it, and it is sent for its own', async ({
  backend,
  open,
}) => {
  const { cleaner, cleaning, addCleaner, setCode, progress } = await aJobToday(backend);
  await setCode('K-4817');
  const colleague = await addCleaner({ name: 'Marek Kowalski' });
  const page = await open(cleaner, `/jobs/${cleaning.id}`);
  async function signOut() {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await button(page, 'Sign out').click();
    const warning = await page.getByRole('alertdialog').innerText();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
    return warning;
  }

  await page.route('**/actions', (route) => route.abort());
  await button(page, 'Check in').click();
  await step(page, 'Kitchen').click();
  await takePhoto(button(page, 'Add photo'));
  await expect(page.getByText('Awaiting timestamp')).toBeVisible();
  await button(page, 'Back').click();
  expect(await signOut()).toContain('2 items of your work haven’t been sent');
  await expect.poll(keptUnder(page, 'K-4817')).toEqual([]);
  await page.unroute('**/actions');

  await signIn(page, backend, colleague.phone);
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await expect(page.getByText(/Waiting to be sent|Harbour Loft/)).toBeHidden();
  expect(await signOut()).not.toContain('your work');
  expect(await progress()).toMatchObject({ status: 'accepted', addenda: [] });

  await signIn(page, backend, cleaner.phone);
  await expect.poll(progress).toMatchObject({ status: 'in_progress', media: [{ kind: 'photo' }] });
});
