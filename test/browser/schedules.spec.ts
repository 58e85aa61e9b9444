import { accept, addCleaning, aJob } from '../support/cleanings';
import { aHost } from '../support/host';
import { expect, test } from './support/fixtures';
import { readyForOffline } from './support/phone';

test('an organiser reads this week and the next without signal', async ({ backend, open }) => {
  const { owner, property } = await aJob(backend);
  await addCleaning(owner, property.id, { day: '2027-03-04', time: '15:00' });
  const page = await open(owner, '/schedule', { serviceWorkers: 'allow' });
  await expect(page.getByText('The next one is on Thursday 4 March.')).toBeVisible();
  await readyForOffline(page);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('offline-cache'))).toContain('2027-03-10');

  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('radio', { name: /^Thursday 4 March/ }).tap();
  await expect(page.getByRole('button', { name: /15:00.*Pending/ })).toBeVisible();
  await page.getByRole('button', { name: 'Go to a date' }).tap();
  await page.getByRole('radio', { name: 'Wednesday 10 March' }).tap();
  await expect(page.getByRole('button', { name: /11:00.*Accepted/ })).toBeVisible();
});

test('Today joins two organisations, accepts all offers, and opens without signal on a later day', async ({
  backend,
  open,
  setTime,
}) => {
  const { owner, cleaner, addProperty } = await aJob(backend, { day: '2027-03-01', time: '15:00' });
  const cottage = await addProperty({ name: 'Pine Cottage', defaultCleanerId: cleaner.membershipId });
  await accept(cleaner, (await addCleaning(owner, cottage.id, { day: '2027-03-04' })).id);
  const firm = await aHost(backend, {}, 'Bright Offices');
  const studio = await firm.addProperty({
    name: 'Design studio',
    defaultCleanerId: (await firm.join(cleaner)).membershipId,
  });
  for (const day of ['2027-03-01', '2027-03-08', '2027-03-15'])
    await addCleaning(firm.owner, studio.id, { day });

  const page = await open(cleaner, '/today', { serviceWorkers: 'allow' });
  const cards = page.getByRole('button', { name: /\d\d:\d\d – \d\d:\d\d/ });
  await page.getByRole('button', { name: 'Accept all 2' }).tap();
  await expect(cards).toHaveText([
    /11:00.*Pending.*Design studio.*Bright Offices/,
    /15:00.*Accepted.*Harbour Loft.*Tagus Stays/,
  ]);

  await readyForOffline(page);
  await page.context().setOffline(true);
  await setTime('2027-03-04T08:00Z');
  await page.reload();
  await expect(page.getByText('Thu 4 March · 1 job · 2 h')).toBeVisible();
  await expect(cards).toHaveText([/Pine Cottage/]);
});
