import * as calls from '@/contract/calls';

import { aHost } from '../support/host';
import { expect, test } from './support/fixtures';

test('acceptance 7: a manager scoped to one property sees only that one, and no Billing', async ({
  backend,
  open,
}) => {
  const host = await aHost(backend);
  const loft = await host.addProperty({ name: 'Harbour Loft' });
  await host.addProperty({ name: 'Pine Cottage' });
  const page = await open(await host.addManager([loft.id]), '/properties');

  await expect(page.getByRole('button', { name: 'Harbour Loft' })).toBeVisible();
  await expect(page.getByText('Pine Cottage')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Add a property' })).toBeHidden();

  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByRole('button', { name: 'Tagus Stays' })).toBeVisible();
  await expect(page.getByText('Billing')).toBeHidden();

  await page.goto(`/properties/${loft.id}/access`);
  await expect(page.getByRole('tab', { name: 'Checklist' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Access' })).toBeHidden();

  const ownersPage = await open(host.owner, '/settings');
  await expect(ownersPage.getByRole('button', { name: 'Billing' })).toBeVisible();
});

test('a host invites a cleaner, who joins with one tap, and can remove them from the notice', async ({
  backend,
  open,
}) => {
  const { owner, addProperty } = await aHost(backend);
  await addProperty();
  const cleanersPage = await open(
    await backend.signIn({ phone: '+351934567812', name: 'Inês Carvalho', role: 'cleaner' }),
  );
  const page = await open(owner, '/team', { locale: 'en-PT' });

  await page.getByRole('button', { name: 'Invite a cleaner' }).tap();
  await expect(page.getByRole('switch', { name: 'Default cleaner of Harbour Loft' })).toBeChecked();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('934 567 812');
  await page.getByRole('button', { name: 'Send invitation' }).tap();
  await expect(page.getByText('Invite +351 934 567 812?')).toBeVisible();
  await page.getByRole('button', { name: 'Yes, invite' }).tap();
  await expect(page.getByRole('button', { name: /567\s812.*Invited/ })).toBeVisible();

  await cleanersPage.getByRole('button', { name: 'Join', exact: true }).tap();
  await page.getByRole('log', { name: 'Notifications' }).getByText('Inês Carvalho').tap();
  await page.getByRole('button', { name: 'Remove from the team' }).tap();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove from the team' }).tap();

  await expect(page.getByText('It’s just you so far')).toBeVisible();
});

test('a last owner hands the organisation over and deletes their account', async ({ backend, open }) => {
  const [host, firm] = [
    await aHost(backend),
    await aHost(backend, { name: 'Rita Lopes' }, 'Bright Cleaning'),
  ];
  await host.addProperty();
  await firm.addProperty({ name: 'Dental office' });
  await host.join(firm.owner);
  const ritasPage = await open(firm.owner, '/properties');
  const page = await open(host.owner, '/settings');

  await page.getByRole('button', { name: 'Delete account' }).tap();
  await page.getByRole('radio', { name: 'Hand it to Rita Lopes' }).tap();
  await page.getByRole('button', { name: 'Delete my account' }).tap();
  await page.getByRole('button', { name: 'Delete for good' }).tap();
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await expect(host.owner.call(calls.getAccount)).rejects.toMatchObject({ status: 401 });

  await ritasPage.getByRole('button', { name: 'switch organisation' }).dispatchEvent('click');
  await ritasPage.getByRole('radio', { name: 'Tagus Stays' }).tap();
  await expect(ritasPage.getByRole('button', { name: 'Harbour Loft' })).toBeVisible();
});
