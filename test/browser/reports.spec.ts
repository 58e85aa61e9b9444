import * as calls from '@/contract/calls';

import { aJobToday, AT_THE_DOOR, doJob, reportIssue } from '../support/job-runs';
import { expect, test } from './support/fixtures';

test('an owner reads a finished job’s report, looks through its photos, resolves an issue and exports it', async ({
  backend,
  open,
}) => {
  const { owner, cleaner, property, params, tasks } = await aJobToday(backend, {
    Kitchen: [{ title: 'Clean the oven', photoRequired: true }, 'Mop the floor'],
  });
  const atProperty = { params: { propertyId: property.id } };
  await owner.call(calls.editProperty, {
    ...atProperty,
    body: { lat: 38.72, lng: -9.13, positionExact: false },
  });
  const { media } = await doJob(backend, cleaner, params.cleaningId, {
    async also(job) {
      backend.clock.advance(7000);
      await job.send({ type: 'tick', taskId: tasks[1].id, done: false });
      await reportIssue(job, 'broken', 'The <b>lamp</b>');
    },
  });

  const page = await open(owner, `/cleanings/${params.cleaningId}`);
  await expect(page.getByText('1 h 35 min')).toBeVisible();
  await expect(page.getByText('4/5')).toBeVisible();

  await page.goto(`/properties/${property.id}/reports`);
  await page.getByRole('button', { name: '1 open issue' }).tap();
  await expect(page.getByText('Position unconfirmed · 1.8 km from the town centre')).toBeVisible();
  await expect(page.getByText(/Tasks not done.*Mop the floor.*Tasks done.*Clean the oven/)).toBeVisible();

  const adopt = page.getByRole('button', { name: 'Use as the property’s position' });
  await adopt.tap();
  await expect(adopt).toBeHidden();
  expect(await owner.call(calls.getProperty, atProperty)).toMatchObject({
    ...AT_THE_DOOR,
    positionExact: true,
  });

  await page.getByRole('button', { name: 'Kitchen · Clean the oven' }).tap();
  const viewer = page.getByRole('dialog');
  await expect(viewer).toContainText('Server time 1 March 2027, 11:00:00 UTC+00:00');
  await viewer.getByRole('button', { name: 'Next' }).tap();
  await expect(viewer).toContainText('11:00:07');
  await viewer.getByRole('button', { name: 'Close' }).tap();

  await page.getByRole('button', { name: 'Mark as resolved' }).tap();
  await expect(page.getByText('Broken · Resolved')).toBeVisible();

  // A browser without a window has no print dialog, so the test stands in for its opening and closing.
  await page.addInitScript(() => (window.print = () => document.body.setAttribute('data-printing', '')));
  await page.getByRole('button', { name: 'Export PDF' }).tap();
  const printed = page.frameLocator('iframe').locator('body[data-printing]');
  await expect(printed).toContainText(/The <b>lamp<\/b>.*Photo 2 · Resolved/);
  await expect(printed.locator('code')).toHaveText(media.map(({ sha256 }) => sha256));
  await expect(printed.locator('img').first()).toHaveJSProperty('naturalWidth', 640);
  await expect(printed).toHaveCSS('margin', '0px');
  await expect(page).toHaveTitle('Cleaning report - Harbour Loft - 1 March 2027');

  await printed.dispatchEvent('afterprint');
  await expect(page.locator('iframe')).toHaveCount(0);
  await expect(page).toHaveTitle(/^Report/);
});

/** Runs in the browser, and returns the bytes of a short WebM film. */
async function recordFilm() {
  const canvas = document.createElement('canvas');
  const brush = canvas.getContext('2d');
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
  const parts: Blob[] = [];
  recorder.ondataavailable = ({ data }) => data.size > 0 && parts.push(data);
  recorder.start(100);
  for (let frame = 0; parts.length < 8; frame += 1) {
    brush.fillRect(frame % canvas.width, 0, 1, canvas.height);
    await new Promise(requestAnimationFrame);
  }
  recorder.stop();
  return [...new Uint8Array(await new Blob(parts).arrayBuffer())];
}

test('a video in a report plays', async ({ backend, open }) => {
  const { owner, cleaner, cleaning } = await aJobToday(backend);
  const page = await open(owner);
  const film = Buffer.from(await page.evaluate(recordFilm));
  await doJob(backend, cleaner, cleaning.id, { also: (job) => job.upload(film) });

  await page.goto(`/reports/${cleaning.id}`);
  await page.getByRole('button', { name: 'Video' }).click();
  const player = page.locator('video');
  await player.evaluate((video) => video.play());
  await expect.poll(() => player.evaluate((video) => video.currentTime)).toBeGreaterThan(0);
});
