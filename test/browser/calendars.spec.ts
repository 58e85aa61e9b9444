import { aRental, blocked, booked, closed, type FeedHost, startFeedHost } from '../support/calendars';
import { expect, test } from './support/fixtures';
import { button } from './support/taps';

let feedHost: FeedHost;
test.beforeAll(async () => void (feedHost = await startFeedHost()));
test.afterAll(() => feedHost.close());

test('acceptance 1: a synced calendar creates a pending cleaning at checkout', async ({ backend, open }) => {
  const rental = await aRental(backend, feedHost);
  const page = await open(rental.owner, `/properties/${rental.property.id}/calendars`);
  await button(page, 'Add a calendar').click();

  const link = page.getByLabel('Calendar link');
  const listingPage = feedHost.serve('<!DOCTYPE html><title>Harbour Loft</title>');
  await link.fill(listingPage);
  await button(page, 'Add calendar').click();
  await expect(page.getByText('This link leads to a web page, not a calendar.')).toBeVisible();
  await expect(link).toHaveValue(listingPage);

  await link.fill(feedHost.serve([booked('a', 5, 10), blocked(14, 16)]));
  await button(page, 'Add calendar').click();
  await expect(page.getByText('1 stay, 1 block, 1 cleaning created')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Wednesday 10 March, Airbnb stay, Cleaning at 11:00').click();
  await button(page, 'Open the cleaning').click();
  await expect(page.getByText('Pending').first()).toBeVisible();
  await expect(page.getByText(/10 March, 11:00/).first()).toBeVisible();
});

test('acceptance 2: a booking removed from the feed cancels its cleaning', async ({ backend, open }) => {
  const rental = await aRental(backend, feedHost);
  await rental.sync({ airbnb: [booked('a', 5, 10)] });
  const [{ id }] = await rental.live();
  const page = await open(rental.owner, `/properties/${rental.property.id}/calendars`);
  await expect(button(page, /10 March.*Cleaning at 11:00/)).toBeVisible();

  rental.serve('airbnb', []);
  await button(page, 'Sync Airbnb now').click();
  await expect(page.getByText('0 stays')).toBeVisible();
  await expect(button(page, /Cleaning at/)).toBeHidden();
  await page.goto(`/cleanings/${id}`);
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
});

test('an owner settles a question, edits a stay, repairs a link and removes the calendar', async ({
  backend,
  open,
}) => {
  const rental = await aRental(backend, feedHost);
  for (const booking of [[closed(5, 8)], [closed(5, 12)], 404]) await rental.sync({ booking });
  const page = await open(rental.owner, `/properties/${rental.property.id}/calendars`);

  await button(page, 'Same guests').click();
  await expect.poll(rental.days).toEqual([12]);

  await button(page, /^Wednesday 10 March/).click();
  await page.getByRole('switch', { name: 'With a pet' }).click();
  await button(page, 'Save').click();
  await expect.poll(rental.live).toMatchObject([{ pet: true, guestsEstimated: true }]);

  await expect(
    page.getByText('Booking.com no longer knows this link. Your cleanings are kept.'),
  ).toBeVisible();
  await button(page, 'Replace the link').click();
  await page.getByLabel('Calendar link').fill(rental.serve('new-booking', [closed(5, 12)]));
  await button(page, 'Save').click();
  await expect(page.getByText('Synced just now')).toBeVisible();

  await button(page, 'More actions for Booking.com').click();
  await button(page, 'Remove calendar').click();
  await expect(page.getByText('This cancels 1 future cleaning')).toBeVisible();
  await button(page, 'Remove calendar').click();
  await expect(page.getByText('No calendar yet')).toBeVisible();
  expect(await rental.days()).toEqual([]);
});

test('pulling down syncs, and so does the button that a wide window shows', async ({ backend, open }) => {
  const rental = await aRental(backend, feedHost);
  await rental.sync({ airbnb: [booked('a', 5, 10)] });
  const page = await open(rental.owner, `/properties/${rental.property.id}/calendars`);
  await expect(page.getByText('1 stay')).toBeVisible();

  rental.serve('airbnb', [booked('a', 5, 10), booked('b', 12, 15)]);
  const finger = await page.context().newCDPSession(page);
  await finger.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 150, y: 100 }] });
  await finger.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 150, y: 300 }] });
  await expect(button(page, 'Refresh')).toBeVisible();
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(page.getByText('2 stays')).toBeVisible();

  rental.serve('airbnb', [booked('a', 5, 10), booked('b', 12, 15), booked('c', 18, 20)]);
  await page.setViewportSize({ width: 1280, height: 800 });
  await button(page, 'Refresh').click();
  await expect(page.getByText('3 stays')).toBeVisible();
});
