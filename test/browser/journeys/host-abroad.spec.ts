import { startFeedServer } from '@/dev/feed-server';

import { booked, closed } from '../../support/calendars';
import { aStaffedFlat } from '../../support/messages';
import { expect, test } from '../support/fixtures';
import { button, choose, openTab, tap, type } from '../support/taps';

test('a host in Los Angeles puts two feeds on a flat in Lisbon, and gets one cleaning a checkout', async ({
  backend,
  open,
}) => {
  const feeds = await startFeedServer();
  const { owner } = await aStaffedFlat(backend);
  const page = await open(owner, '/', { timezoneId: 'America/Los_Angeles' });

  await tap(page, 'Add a calendar');
  await type(page, 'Calendar link', feeds.serve('loft', [booked('a', 1, 3)]));
  await tap(page, 'Add calendar');
  await tap(page, 'Add another calendar');
  await choose(page, 'Booking.com');
  // The first range only repeats the Airbnb stay.
  await type(page, 'Calendar link', feeds.serve('loft-booking', [closed(1, 3), closed(3, 6)]));
  await tap(page, 'Add calendar');
  await expect(page.getByText('1 cleaning created')).toBeVisible();
  await tap(page, 'Done');
  await expect(button(page, 'Sync Booking.com now')).toBeVisible();
  await tap(page, 'Back');

  await choose(page, 'Week');
  await expect(button(page, /^11:00 – 13:00/)).toHaveText([
    /Pending.*Western European Standard Time.*Inês.*Same day/,
    /Pending.*Western European Standard Time.*Inês/,
  ]);
  await expect(button(page, /^(Search|Select|Status|Client)$|switch organisation/)).toHaveCount(0);

  await button(page, /^11:00 – 13:00/)
    .last()
    .tap();
  await tap(page, 'Change date or time');
  await page.getByLabel('Start time').fill('14:00');
  await tap(page, 'Save');
  await tap(page, 'Back');
  await expect(button(page, /^14:00 – 16:00/)).toBeVisible();
  await expect.poll(() => backend.sms.at(-1)?.text).toContain('Sat 6 March, 14:00');
  await openTab(page, 'Properties');
  await expect(button(page, /^Harbour Loft.*11:00.*Western European.*Calendar in sync/)).toBeVisible();
  await feeds.close();
});
