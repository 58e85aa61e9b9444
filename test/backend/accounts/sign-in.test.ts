import { beforeEach, describe, expect, it } from 'vitest';

import { oneTimeCodes, sessions } from '@/backend/src/database/schema/accounts';
import { rateCounters } from '@/backend/src/database/schema/platform';
import * as calls from '@/contract/calls';
import { DAY, HOUR, MINUTE } from '@/contract/time';
import { newPhone } from '@/test/support/backend';
import { backendForFile } from '@/test/support/shared-backend';
import { connectSocket } from '@/test/support/socket';

const backend = await backendForFile();
beforeEach(async () => void (await backend.ctx.db.delete(rateCounters)));

const codeIn = (message) => message.text.match(/\d{6}/)[0];
const other = (code) => (code === '000000' ? '000001' : '000000');
const enter = (phone, code) => backend.call(calls.verifyCode, { body: { phone, code } });

async function askForCode(phone) {
  await backend.call(calls.requestCode, { body: { phone } });
  return codeIn(backend.sms.at(-1));
}

describe('signing in', () => {
  it('finds the same account however the number and the code are spaced', async () => {
    const first = await enter('+33612345678', await askForCode('+33 6 12 34 56 78'));
    const code = await askForCode('0033 (0)6.12.34.56.78');
    const second = await enter('\u202A+33 612-345-678\u202C', ` ${code.slice(0, 3)} ${code.slice(3)}`);

    expect(first.user).toMatchObject({ phone: '+33612345678', name: null, role: null });
    expect(second.user.id).toBe(first.user.id);
  });

  it('names a mistyped number', async () => {
    await expect(askForCode('+33 6 12')).rejects.toMatchObject({ status: 400, code: 'accounts.badPhone' });
  });

  it('takes a code once, even from two phones at the same moment', async () => {
    const phone = newPhone();
    const code = await askForCode(phone);
    const outcomes = await Promise.allSettled([enter(phone, code), enter(phone, code)]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('ends a code after five wrong tries', async () => {
    const phone = newPhone();
    const code = await askForCode(phone);
    for (const count of [4, 3, 2, 1]) {
      await expect(enter(phone, other(code))).rejects.toMatchObject({
        code: 'accounts.wrongCode',
        values: { count },
      });
    }
    await expect(enter(phone, other(code))).rejects.toMatchObject({ code: 'accounts.tooManyTries' });
    await expect(enter(phone, code)).rejects.toMatchObject({ code: 'accounts.codeExpired' });
  });

  it('ends a code after ten minutes', async () => {
    const phone = newPhone();
    const code = await askForCode(phone);
    backend.clock.advance(10 * MINUTE);
    await expect(enter(phone, code)).rejects.toMatchObject({ code: 'accounts.codeExpired' });
  });

  it('ends a code when a new one is sent', async () => {
    const phone = newPhone();
    const [old, fresh] = [await askForCode(phone), await askForCode(phone)];
    await expect(enter(phone, old === fresh ? other(old) : old)).rejects.toMatchObject({
      code: 'accounts.wrongCode',
    });
    await expect(enter(phone, fresh)).resolves.toHaveProperty('token');
  });

  it('sends a number five codes an hour', async () => {
    const phone = newPhone();
    for (let sent = 0; sent < 5; sent += 1) await askForCode(phone);
    await expect(askForCode(phone)).rejects.toMatchObject({ status: 429, values: { limit: 5, minutes: 60 } });
    backend.clock.advance(HOUR);
    await expect(askForCode(phone)).resolves.toMatch(/^\d{6}$/);
  });

  it('sends thirty codes an hour for one client address', async () => {
    await Promise.all(Array.from({ length: 30 }, () => askForCode(newPhone())));
    await expect(askForCode(newPhone())).rejects.toMatchObject({ code: 'accounts.tooManyCodesFromHere' });
  });

  it('stores neither codes nor tokens as they are', async () => {
    const { token, phone } = await backend.signIn();
    const code = await askForCode(phone);
    const stored = JSON.stringify([
      await backend.ctx.db.select().from(oneTimeCodes),
      await backend.ctx.db.select({ hash: sessions.tokenHash }).from(sessions),
    ]);
    for (const secret of [token, code, phone]) expect(stored).not.toContain(secret);
  });
});

describe('a session', () => {
  it('ends with its sockets on signing out, and leaves other phones signed in', async () => {
    const person = await backend.signIn();
    const otherPhone = await backend.signIn({ phone: person.phone });
    const { socket } = await connectSocket(backend.url, person.token);

    await person.call(calls.signOut);

    await expect.poll(() => socket.connected).toBe(false);
    await expect(person.call(calls.getAccount)).rejects.toMatchObject({ status: 401 });
    await expect(connectSocket(backend.url, person.token)).rejects.toThrow('server.signedOut');
    await expect(otherPhone.call(calls.getAccount)).resolves.toMatchObject({ id: person.id });
  });

  it('lasts while it is used, and ends after half a year without use', async () => {
    const [regular, absent] = [await backend.signIn(), await backend.signIn()];
    backend.clock.advance(100 * DAY);
    await regular.call(calls.getAccount);
    backend.clock.advance(100 * DAY);

    await expect(regular.call(calls.getAccount)).resolves.toMatchObject({ id: regular.id });
    await expect(absent.call(calls.getAccount)).rejects.toMatchObject({ status: 401 });
  });
});

describe('an e-mail address', () => {
  const askByEmail = (phone) => backend.call(calls.requestCode, { body: { phone, channel: 'email' } });

  it('receives sign-in codes only once it is verified', async () => {
    const person = await backend.signIn();
    await person.call(calls.requestEmailCode, { body: { email: ' Olivia@Example.org ' } });
    const verification = backend.mail.at(-1);

    await askByEmail(person.phone);
    expect(backend.mail.at(-1)).toBe(verification);
    expect(backend.sms.at(-1).to).toBe(person.phone);

    await person.call(calls.verifyEmail, {
      body: { email: 'olivia@example.org', code: codeIn(verification) },
    });
    await askByEmail(person.phone);
    expect(backend.mail.at(-1).to).toBe('olivia@example.org');
    await expect(enter(person.phone, codeIn(backend.mail.at(-1)))).resolves.toHaveProperty('token');
  });

  it('cannot be verified with the code of another address', async () => {
    const person = await backend.signIn();
    await person.call(calls.requestEmailCode, { body: { email: 'mine@example.org' } });
    const body = { email: 'theirs@example.org', code: codeIn(backend.mail.at(-1)) };
    await expect(person.call(calls.verifyEmail, { body })).rejects.toMatchObject({ status: 400 });
  });
});
