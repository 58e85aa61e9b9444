import { startFeedServer } from '@/dev/feed-server';

import { booked } from '../../support/calendars';
import { expect, test } from '../support/fixtures';
import { signIn, signUp } from '../support/sign-in';
import { answerFiveQuestions, button, choose, tap, type } from '../support/taps';

const INES = { phone: '+351934567812', name: 'Inês Carvalho', role: 'cleaner' } as const;

test('a new host has cleanings on offer within 20 taps, and agrees them with a new cleaner', async ({
  backend,
  open,
  setTime,
}) => {
  const feeds = await startFeedServer();
  const stays = [booked('a', 1, 3)];
  const [host, cleaner] = await Promise.all([open(null, '/', { locale: 'en-PT' }), open(null)]);

  await test.step('the host signs up, and adds a property, its calendar and its cleaner', async () => {
    await signIn(host, backend, '+351912345678');
    let taps = 0;
    await host.exposeFunction('countTap', () => (taps += 1));
    await host.evaluate('addEventListener("pointerdown", () => countTap(), true)');

    await choose(host, 'I organise cleanings');
    await type(host, 'Your name', 'Olivia Hart');
    await tap(host, 'Get started');
    await tap(host, 'Add a property');
    await answerFiveQuestions(host, 'Pine Cottage');
    await tap(host, 'Add a calendar');
    await type(host, 'Calendar link', feeds.serve('cottage', stays));
    await tap(host, 'Add calendar');
    await tap(host, 'Done');
    await tap(host, 'Invite a cleaner');
    await type(host, 'Mobile number', '934 567 812');
    await tap(host, 'Send invitation');
    await tap(host, 'Yes, invite');
    await expect(host.getByText('Invitation sent')).toBeVisible();
    await tap(host, 'Back');
    await tap(host, 'Show the next cleaning');

    await expect(button(host, /^11:00.*Pending.*Pine Cottage.*934/)).toBeVisible();
    await expect(host.getByText('Three steps to your first cleaning')).toBeHidden();
    await expect(button(host, 'Inbox'), 'no notice of her own doings').toBeVisible();
    expect(taps).toBeGreaterThan(10);
    expect(taps).toBeLessThanOrEqual(20);
  });

  await test.step('the cleaner signs up, and accepts the job that has waited for her', async () => {
    await signUp(cleaner, backend, INES);
    await tap(cleaner, 'Skip the rest for now');
    await tap(cleaner, 'Accept');
    await expect(button(host, /Accepted.*Pine Cottage.*Inês/)).toBeVisible();
  });

  await test.step('a new booking reaches her open app, and her phone by SMS', async () => {
    feeds.serve('cottage', [...stays, booked('b', 7, 10)]);
    await setTime('2027-03-01T09:31Z');
    await backend.sweep();
    await expect(cleaner.getByRole('log')).toContainText('New job from Olivia Hart');
    await expect(button(cleaner, /10 Mar.*Pending/)).toBeVisible();
    await expect
      .poll(() => backend.textsTo(INES.phone).join())
      .toContain('Pine Cottage, Wed 10 March, 11:00');
  });

  await test.step('she proposes another date, which the host sees at once and approves', async () => {
    await tap(cleaner, 'Other date');
    await choose(cleaner, 'Thu 11, 09:00');
    await tap(cleaner, 'Send proposal');
    await tap(host, /^Inês proposes Thu 11, 09:00/);
    await tap(host, 'Approve');
    await cleaner.getByRole('tab', { name: 'Schedule' }).tap();
    await expect(button(cleaner, /^09:00.*Accepted/)).toBeVisible();
  });
  await feeds.close();
});
