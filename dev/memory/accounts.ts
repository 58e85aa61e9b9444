import { randomUUID } from 'node:crypto';

import { CODE_LIFE_MINUTES, MAX_TRIES, randomCode } from '@/backend/src/accounts/codes';
import { Refusal } from '@/backend/src/platform/refusal';
import type { User } from '@/contract/accounts/shapes';
import * as calls from '@/contract/calls';
import { after, MINUTE } from '@/contract/time';

import type { AddRoute } from './route';
import { ORGANISATION, type World } from './world';

export type SendCode = (phone: string, code: string) => void;

export function addAccountRoutes(
  on: AddRoute,
  world: World,
  sessions: Map<string, User>,
  sendCode: SendCode,
): void {
  const codes = new Map<string, { code: string; triesLeft: number; expiresAt: Date }>();

  on(calls.requestCode, ({ body: { phone } }) => {
    const code = randomCode();
    codes.set(phone, {
      code,
      triesLeft: MAX_TRIES,
      expiresAt: after(world.clock.now(), CODE_LIFE_MINUTES * MINUTE),
    });
    sendCode(phone, code);
    return {};
  });

  on(calls.verifyCode, ({ body: { phone, code, language } }) => {
    const sent = codes.get(phone);
    if (!sent?.triesLeft || sent.expiresAt <= world.clock.now())
      throw new Refusal(400, 'accounts.codeExpired');
    if (sent.code !== code) throw new Refusal(400, 'accounts.wrongCode', { count: --sent.triesLeft });
    codes.delete(phone);
    const user =
      [...world.users.values()].find((known) => known.phone === phone) ?? world.addUser({ phone, language });
    const token = randomUUID();
    sessions.set(token, user);
    return { token, user };
  });

  on(calls.signOut, ({ token }) => {
    sessions.delete(token);
    return {};
  });
  on(calls.getAccount, ({ user }) => user);
  on(calls.updateAccount, ({ user, body }) => Object.assign(user, body));
  on(calls.getUnreadNotices, () => ({ count: 0, newest: null }));
  on(calls.countUnreadMessages, () => ({ count: 0 }));

  on(calls.listOrganisations, ({ user }) => ({
    invitations: [],
    organisations: [
      {
        ...ORGANISATION,
        role: user.role === 'cleaner' ? ('cleaner' as const) : ('owner' as const),
        membershipId: user.id,
        own: false,
        propertyCount: world.places.size,
        archivedCount: 0,
        lastOwner: false,
      },
    ],
  }));
}
