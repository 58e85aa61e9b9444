import { expect, it } from 'vitest';

import { readSettings } from '@/backend/src/platform/settings';
import { localEnvironment } from '@/dev/environment';

const complete = localEnvironment({
  databaseUrl: 'postgres://localhost/stayswept',
  mediaDir: 'media',
  port: 3000,
});

it('names every setting that is missing', () => {
  for (const name of ['DATABASE_URL', 'PUBLIC_URL', 'ENCRYPTION_KEY', 'MEDIA_DIR', 'SMTP_URL', 'MAIL_FROM']) {
    expect(() => readSettings({})).toThrow(`${name} is not set.`);
  }
  expect(() => readSettings({})).toThrow('SMS_GATEWAY_URL or SMS_EMAIL_PATTERN must be set');
});

it.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'stayswept.example'],
  ['ENCRYPTION_KEY', 'hunter2'],
  ['SMTP_URL', 'https://mail.example'],
  ['SMS_EMAIL_PATTERN', 'texts@sms.example'],
  ['BILLING_PRICE', '4,50'],
  ['TRUST_PROXY', 'true'],
])('names %s when it is wrong, and does not repeat its value', (name, value) => {
  const read = () => readSettings({ ...complete, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must [^\n]+$`));
  expect(read).not.toThrow(` ${value}`);
});

it('treats a blank setting as one that is not set', () => {
  expect(readSettings({ ...complete, PORT: ' ', BILLING_PRICE: '' })).toMatchObject({ PORT: 3000 });
});
