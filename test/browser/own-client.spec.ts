import { expect, test } from './support/fixtures';
import { answerFiveQuestions, tap } from './support/taps';

test('a cleaner adds a client of their own, and takes a day off that has one of its jobs', async ({
  backend,
  open,
}) => {
  const page = await open(await backend.signIn({ name: 'Inês Carvalho', role: 'cleaner' }));

  await tap(page, 'Add my own client');
  await answerFiveQuestions(page, 'Dona Alice');
  await tap(page, 'Add recurring cleaning');
  await expect(
    page.getByRole('button', { name: /Accepted.*Dona Alice.*My own client.*Weekly/ }),
  ).toBeVisible();

  await page.getByRole('tab', { name: 'Schedule' }).tap();
  await tap(page, 'Days off');
  await page.getByRole('checkbox', { name: /^Monday 8 March/ }).tap();
  await expect(page.getByText('You still have a job on a day off.')).toBeVisible();
});
