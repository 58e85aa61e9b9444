import type { Company } from '@/dev/samples/company';

import { newPhone } from '../support/backend';
import { aNewHost } from './support/new-host';
import { press, type Shot } from './support/shot';

/** Somebody with a firm of their own, who manages one host's flat and is invited by another. */
async function aBusyFirm(company: Company) {
  const { owner } = await aNewHost(company, 'Rita Lopes', 'Bright Cleaning');
  const host = await aNewHost(company, 'Tomás Reis', 'Alfama Rooms');
  await host.join(owner, 'manager', [(await host.addProperty()).id]);
  await (
    await aNewHost(company, 'Clara Nunes', 'Cascais Villas')
  ).invite({ phone: owner.phone, role: 'manager' });
  await host.invite({ phone: newPhone(), name: 'Joana' });
  return owner;
}

export const shots: Shot[] = [
  { name: 'list', who: 'owner', path: '/team' },
  { name: 'list-with-switcher', who: aBusyFirm, path: '/team' },
  { name: 'cleaner', who: 'owner', path: ({ ines }) => `/team/${ines.membershipId}` },
  { name: 'manager', who: 'owner', path: ({ manager }) => `/team/${manager.membershipId}` },
  {
    name: 'managed-properties',
    who: 'owner',
    path: ({ manager }) => `/team/${manager.membershipId}`,
    steps: (scene) => press(scene, scene.t('teams.managed.title')),
  },
  { name: 'invite', who: 'owner', path: ({ pineCottage }) => `/invite?propertyId=${pineCottage.id}` },
  {
    name: 'invite-manager',
    who: 'owner',
    path: '/invite',
    async steps({ page, t }) {
      await page.getByRole('button', { name: t('teams.invite.manager.instead') }).click();
      await page.getByRole('textbox', { name: t('teams.invite.phone') }).fill('+351 934 567 812');
      await page.getByRole('button', { name: t('teams.invite.send') }).click();
    },
  },
  { name: 'organisations', who: aBusyFirm, path: '/settings/organisations' },
  { name: 'delete-account', who: 'owner', path: '/settings/delete-account' },
];
