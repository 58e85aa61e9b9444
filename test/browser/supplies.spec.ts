import { addCleaning } from '../support/cleanings';
import { aHost } from '../support/host';
import { expect, test } from './support/fixtures';

test('acceptance 8: soap that the next two cleanings would use up shows on the Schedule', async ({
  backend,
  open,
}) => {
  const { owner, addProperty } = await aHost(backend);
  const property = await addProperty();
  for (const day of ['2027-03-03', '2027-03-05']) {
    await addCleaning(owner, property.id, { day, guests: 2, cleanerId: owner.membershipId });
  }

  const page = await open(owner, `/properties/${property.id}/supplies`);
  await page.getByRole('button', { name: 'Edit Soap' }).tap();
  await page.getByLabel('In stock').fill('3');
  await page.getByLabel('Amount per guest').fill('1');
  await page.getByLabel('Warn below').fill('1');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('3 pieces · Runs out in 2 cleanings')).toBeVisible();

  await page.goto('/schedule');
  await page.getByText('Soap runs out in 2 cleanings').tap();
  await page.getByText('3 pieces').tap();
  await page.getByLabel('How much did you buy?').fill('2,5');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('5.5 pieces · 1 per guest')).toBeVisible();
});
