import * as calls from '@/contract/calls';

import { aRental, booked, startFeedHost } from '../support/calendars';
import { setChecklist } from '../support/checklist';
import { aJobToday, aPhoto, AT_THE_DOOR, aVideo } from '../support/job-runs';
import { takePhoto } from './support/camera';
import { expect, test } from './support/fixtures';
import { step, task } from './support/job-screen';
import { button } from './support/taps';

const geolocation = { latitude: AT_THE_DOOR.lat, longitude: AT_THE_DOOR.lng };
const TOWELS = { title: 'Hang fresh towels', photoRequired: true };

test('acceptance 5: Finish is blocked without a required photo, and names the task', async ({
  backend,
  open,
}) => {
  const { cleaner, cleaning, progress, stockSoap, soapInStock } = await aJobToday(backend, {
    Kitchen: ['Wipe the worktops'],
    Bathroom: [...Array.from({ length: 20 }, (_, tile) => `Polish tile ${tile + 1}`), TOWELS],
  });
  await stockSoap(10);
  const page = await open(cleaner, `/jobs/${cleaning.id}`, { geolocation });
  await expect(page.getByText('0 m from you')).toBeVisible();
  await button(page, 'Check in').click();
  await expect(page.getByText('on site')).toBeVisible();

  await step(page, 'Finish').click();
  await button(page, 'Finish job').click();
  const missing = page.getByRole('dialog', { name: 'Not ready to finish' });
  await expect(missing.getByRole('button', { name: 'Condition score' })).toBeVisible();
  await missing.getByRole('button', { name: 'Hang fresh towels' }).click();
  expect((await progress()).status).toBe('in_progress');
  await expect(task(page, 'Hang fresh towels')).toBeInViewport();

  await task(page, 'Hang fresh towels').click();
  await takePhoto(button(page, 'Photo: Hang fresh towels'));
  await button(page, 'Next: Finish').click();
  await page.getByRole('radio', { name: '4', exact: true }).click();
  await button(page, 'Finish job').click();
  await expect(page.getByRole('alertdialog')).toContainText('Wipe the worktops');
  await button(page, 'Finish anyway').click();

  await expect(page.getByText('The organiser has been told that the place is ready.')).toBeVisible();
  expect(await progress()).toMatchObject({ status: 'done', score: 4 });
  expect(await soapInStock()).toBe(8);
});

test('acceptance 6: the entry code is hidden until the job’s day, and each view is logged', async ({
  backend,
  open,
  setTime,
}) => {
  const { cleaner, cleaning, setCode, codeLog } = await aJobToday(backend, undefined, { day: '2027-03-02' });
  await setCode('K-4817');
  const views = async () => (await codeLog()).filter(({ kind }) => kind === 'view');
  const page = await open(cleaner, `/jobs/${cleaning.id}`);
  await expect(page.getByText('The entry code shows on the day of the job.')).toBeVisible();
  await expect(button(page, 'Check in')).toBeDisabled();
  await expect(page.getByText('K-4817')).toBeHidden();
  expect(await codeLog()).toMatchObject([{ kind: 'change' }]);

  await setTime('2027-03-02T09:00Z');
  await expect(page.getByText('K-4817')).toBeVisible();
  expect(await views()).toMatchObject([{ person: { name: 'Inês Carvalho' } }]);

  await page.reload();
  await expect(page.getByText('K-4817')).toBeVisible();
  await button(page, 'Check in').click();
  await expect(page.getByText('Everything has been sent')).toBeVisible();
  expect(await views()).toHaveLength(2);
});

test('acceptance 9: a pet task is listed only when the booking has a pet', async ({ backend, open }) => {
  const feedHost = await startFeedHost();
  const { owner, cleaner, property, sync, change, live } = await aRental(backend, feedHost);
  await setChecklist(owner, property.id, {
    Lounge: ['Vacuum', { title: 'Remove pet hair', frequency: 'pet' }],
  });
  await sync({ airbnb: [booked('with-dog', 2, 4), booked('without', 4, 6)] });
  await feedHost.close();
  await change(4, { pet: true });
  const [afterDog, afterNone] = await live();

  const page = await open(cleaner, `/jobs/${afterDog.id}`);
  await expect(page.getByText('Remove pet hair')).toBeVisible();
  await page.goto(`/jobs/${afterNone.id}`);
  await expect(page.getByText('Vacuum')).toBeVisible();
  await expect(page.getByText('Remove pet hair')).toBeHidden();
});

test('acceptance 10: a photo taken offline awaits its timestamp, then shows the server’s time', async ({
  backend,
  open,
}) => {
  const { cleaner, cleaning } = await aJobToday(backend);
  const page = await open(cleaner, `/jobs/${cleaning.id}`);
  await button(page, 'Check in').click();
  await page.context().setOffline(true);
  await takePhoto(button(page, 'Add photo'));
  await expect(page.getByText('Awaiting timestamp')).toBeVisible();

  backend.clock.set('2027-03-01T14:27Z');
  await page.context().setOffline(false);
  await expect(page.getByText('Server time 14:27')).toBeVisible();
  await expect(page.getByText('Awaiting timestamp')).toBeHidden();
});

test('a bad or oversized file is refused clearly, holds up nothing, and can be retaken', async ({
  backend,
  open,
}) => {
  const { cleaner, cleaning, job, tasks, progress } = await aJobToday(backend, { Bathroom: [TOWELS] });
  await job.checkIn(null);
  const page = await open(cleaner, `/jobs/${cleaning.id}`);
  await takePhoto(button(page, 'Add photo'), Buffer.concat([await aPhoto()], 25 * 1024 * 1024 + 1));
  await expect(page.getByText('This photo is over the limit of 25 MB.')).toBeVisible();
  await step(page, 'Bathroom').click();
  await takePhoto(button(page, 'Photo: Hang fresh towels'), Buffer.from('not a photo'));
  await expect(page.getByText('This file isn’t a photo or a video')).toBeVisible();

  await task(page, 'Hang fresh towels').click();
  await takePhoto(button(page, 'Add video'), aVideo());
  await expect.poll(progress).toMatchObject({ doneTaskIds: [tasks[0].id], media: [{ kind: 'video' }] });

  await takePhoto(button(page, 'Retake').last());
  await expect(page.getByText('Server time')).toHaveCount(2);
  await button(page, 'Delete').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Everything has been sent')).toBeVisible();
});

test('an organiser follows a job, resolves its issue, closes it and is offered a follow-up', async ({
  backend,
  open,
}) => {
  const { owner, cleaner, cleaning, params } = await aJobToday(backend);
  const [office, phone] = await Promise.all([
    open(owner, `/cleanings/${cleaning.id}`),
    open(cleaner, `/jobs/${cleaning.id}`),
  ]);
  await button(phone, 'Check in').click();
  await expect(office.getByText('no location')).toBeVisible();
  await button(phone, 'More actions').click();
  await button(phone, 'Undo check-in').click();
  await expect(office.getByText('no location')).toBeHidden();

  await button(phone, 'Check in').click();
  await button(phone, 'Next: Kitchen').click();
  await task(phone, 'Wipe the worktops').click();
  await expect(office.getByText('1 of 1 task')).toBeVisible();

  await button(phone, 'Report issue').click();
  const sheet = phone.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Broken' }).click();
  await takePhoto(sheet.getByRole('button', { name: 'Add photo' }));
  await expect(sheet.getByText('Server time')).toBeVisible();
  await sheet.getByLabel('What is broken, and where?').fill('The mirror is cracked');
  await button(phone, 'Send to the organiser').click();
  await expect(button(office, 'Open the photo')).toBeVisible();
  await button(office, 'Mark as resolved: The mirror is cracked').click();
  await expect(office.getByText('Broken · Resolved')).toBeVisible();

  await button(office, 'Close as incomplete').click();
  await button(office, 'Close job').click();
  await expect(phone.getByRole('heading', { name: 'Job closed' })).toBeVisible();
  await button(office, 'Add a follow-up cleaning').click();
  await expect(office).toHaveURL(new RegExp(cleaning.property.id));
  expect((await owner.call(calls.getCleaning, { params })).incomplete).toBe(true);
});
