import { expect, test } from './support/fixtures';
import { answerFiveQuestions, tap } from './support/taps';

test('a cleaner adds a client of their own, takes a day off, and cancels the job on that day', async ({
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

  await tap(page, /Dona Alice/);
  await tap(page, 'More actions');
  await page.getByText('Cancel cleaning').tap();
  await tap(page, 'Back');
  await expect(page.getByRole('checkbox', { name: /^Monday 8 March/ })).toBeChecked();
  await expect(page.getByText('You still have a job on a day off.')).toBeHidden();
});
