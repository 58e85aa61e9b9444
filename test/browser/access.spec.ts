import { aHost } from '../support/host';
import { expect, test } from './support/fixtures';

test('an owner sets the entry code, and looking at it adds to the log', async ({ backend, open }) => {
  const { owner, addProperty } = await aHost(backend);
  const page = await open(owner, `/properties/${(await addProperty()).id}/access`);

  await page.getByRole('button', { name: 'Add the entry code' }).tap();
  await page.getByRole('textbox', { name: 'Entry code' }).fill('4817');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('Set the code')).toBeVisible();
  await expect(page.getByText('4817')).toBeHidden();

  await page.getByRole('button', { name: 'Show' }).tap();
  await expect(page.getByText('4817')).toBeVisible();
  await expect(page.getByText('Viewed the code')).toHaveCount(1);
});
