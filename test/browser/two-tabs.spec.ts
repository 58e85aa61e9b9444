import { aJobToday } from '../support/job-runs';
import { takePhoto } from './support/camera';
import { expect, test } from './support/fixtures';
import { step } from './support/job-screen';
import { button } from './support/taps';

test('a photo that one tab sent is not lost to the other, and signing out reaches both', async ({
  backend,
  open,
}) => {
  const { cleaner, cleaning, setCode, progress } = await aJobToday(backend);
  await setCode('K-4817');
  const first = await open(cleaner, `/jobs/${cleaning.id}`);
  const isUpload = ({ pathname }: URL) => pathname.includes(`/${cleaning.id}/media/`);
  await first.route(isUpload, (route) => route.abort());
  await button(first, 'Check in').click();
  await step(first, 'Kitchen').click();
  await takePhoto(button(first, 'Add photo'));
  await expect(first.getByText('Awaiting timestamp')).toBeVisible();

  const second = await first.context().newPage();
  await second.goto('/today');
  await expect.poll(progress).toMatchObject({ media: [{ kind: 'photo' }] });
  await expect(second.getByText(/Waiting to be sent/)).toBeHidden();
  await first.unroute(isUpload);
  await expect(first.getByText('Everything has been sent')).toBeVisible({ timeout: 40_000 });

  // The server never hears of it, as without signal.
  await second.route('**/api/**', (route) => route.abort());
  await second.getByRole('tab', { name: 'Settings' }).click();
  await button(second, 'Sign out').click();
  await second.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(first.getByRole('textbox', { name: 'Mobile number' })).toBeVisible();
  expect(await first.evaluate(() => JSON.stringify(localStorage))).not.toContain('K-4817');
});
