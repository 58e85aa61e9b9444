import { createScratchDatabase } from '@/dev/databases';
import { localEnvironment } from '@/dev/environment';
import { startInbox } from '@/dev/inbox';

import { runBuilt, startProduction } from '../support/production';
import { expect, test } from './support/fixtures';
import { newPhonePage, watchConsole } from './support/phone';
import { signUp } from './support/sign-in';

const phone = '+351912345678';

test('two built servers start together on an empty database, sign a user in by SMTP, and stop cleanly', async ({
  browser,
}, { outputDir }) => {
  const [database, inbox] = await Promise.all([createScratchDatabase(), startInbox()]);
  try {
    const settings = {
      ...localEnvironment({
        databaseUrl: database.url,
        mediaDir: outputDir,
        port: 0,
        smtpUrl: inbox.smtpUrl,
      }),
      LOG_LEVEL: 'debug',
    };
    const [first, second] = await Promise.all([startProduction(settings), startProduction(settings)]);

    const page = await newPhonePage(browser, first, null);
    const complaints = watchConsole(page);
    await page.goto('/');
    await signUp(page, { sms: inbox.messages }, { phone, name: 'Olivia Hart', role: 'organiser' });
    await expect(page.getByRole('heading', { name: 'Schedule' })).toBeVisible();
    const { token } = JSON.parse(await page.evaluate(() => localStorage.session));
    expect((await runBuilt('operator', settings, 'unpaid-invoices')).stdout).toContain('No invoice');
    const otherKey = { ...settings, ENCRYPTION_KEY: Buffer.alloc(32).toString('base64') };
    await expect(runBuilt('main', otherKey)).rejects.toThrow('ENCRYPTION_KEY is not the key');

    const [{ exitCode, log }, other] = await Promise.all([first.stop(), second.stop()]);
    await page.context().close();
    expect([exitCode, other.exitCode, complaints]).toEqual([0, 0, []]);
    expect(log).toContain('"route":"/api/sign-in"');
    const code = inbox.lastTextTo(phone).slice(0, 6);
    expect(log.replace(/"pid":\d+/g, '')).not.toMatch(new RegExp(`912345678|\\b${code}\\b|${token}`));
  } finally {
    await Promise.all([database.drop(), inbox.close()]);
  }
});

test('the built server does not start without a way to send SMS', async () => {
  const settings = localEnvironment({
    databaseUrl: 'postgres://localhost/unused',
    mediaDir: 'unused',
    port: 0,
  });
  await expect(runBuilt('main', { ...settings, SMS_EMAIL_PATTERN: '' })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^SMS_GATEWAY_URL or SMS_EMAIL_PATTERN must be set/),
  });
});
