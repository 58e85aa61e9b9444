import { expect } from '@playwright/test';

import * as calls from '@/contract/calls';
import type { Company } from '@/dev/samples/company';
import { sampleAccounts } from '@/dev/samples/vendor-accounts';

import { aNewHost } from './support/new-host';
import { preparedOnce, press, type Shot, tap } from './support/shot';

/** Two of her listings are imported. */
async function connectHost(company: Company) {
  const { backend, now } = company;
  const { owner, organisationId, addProperty } = await aNewHost(company);
  await addProperty({ name: 'Pine Cottage', street: '8 Rua dos Pinheiros', town: 'Sintra' });
  const [account] = sampleAccounts(now);
  backend.vendors.accounts.push(account);
  const body = { vendor: account.vendor, key: account.key, secret: account.secret };
  const params = {
    connectionId: (await owner.call(calls.addConnection, { params: { organisationId }, body })).id,
  };
  const listings = async () => (await owner.call(calls.getConnection, { params })).listings.slice(0, 2);
  const chosen = (await listings()).map(({ id }) => ({ listingId: id, propertyId: null }));
  await owner.call(calls.importListings, { params, body: { listings: chosen } });
  await expect.poll(async () => (await listings()).every(({ link }) => link?.stays)).toBe(true);
  return { owner, path: `/connections/${params.connectionId}` };
}

const account = preparedOnce(connectHost);

export const shots: Shot[] = [
  { name: 'vendors', who: 'owner', path: '/connections' },
  {
    name: 'connect',
    who: 'owner',
    path: ({ organisationId }) => `/organisations/${organisationId}/connect/hostaway`,
  },
  { name: 'accounts', ...account, path: () => '/connections' },
  { name: 'listings', ...account },
  {
    name: 'which-property',
    ...account,
    steps: ({ page, t }) =>
      page.getByLabel(t('management.listings.changeFor', { listing: 'Chiado Attic' })).click(),
  },
  {
    name: 'import',
    ...account,
    async steps(scene) {
      await press(scene, scene.t('management.listings.selectAll'));
      await press(scene, scene.t('management.import.action', { count: 3 }));
    },
  },
  {
    name: 'replace-key',
    ...account,
    steps: tap('common.moreActions', 'management.keys.replace'),
  },
];
