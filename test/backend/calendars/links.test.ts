import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import * as calls from '@/contract/calls';

import { blocked, booked, closed, ics } from '../../support/calendars';
import { rentalsForFile } from './support';

const { backend, feedHost, rentalWith } = await rentalsForFile();

describe('adding a link', () => {
  test('says what was found, and makes no cleaning for a stay that ended before today', async () => {
    const rental = await rentalWith();
    const stays = [booked('past', -5, 0), booked('today', 0, 1), booked('next', 5, 10), blocked(12, 14)];
    expect(await rental.add(feedHost.serve(stays))).toMatchObject({
      calendar: { name: 'Airbnb', stays: 2, blocks: 1, lastError: null },
      created: 2,
    });
    expect(await rental.days()).toEqual([1, 10]);
  });

  test('takes webcal:// and stray spaces, and knows it for the same link in any property', async () => {
    const rental = await rentalWith();
    const link = feedHost.serve([booked('a', 5, 10)]);
    await rental.add(` ${link.replace('http://', 'webcal:// ').replace(/.{6}$/, '\n$&')}\u00A0`);
    expect(await rental.days()).toEqual([10]);

    const twice = { code: 'calendars.alreadyAdded', values: { property: 'Harbour Loft' } };
    await expect(rental.add(link)).rejects.toMatchObject(twice);
    const params = { propertyId: (await rental.addProperty({ name: 'Other' })).id };
    await expect(rental.owner.call(calls.addCalendar, { params, body: { link } })).rejects.toMatchObject(
      twice,
    );
  });

  test.each([
    ['<!DOCTYPE html><title>A lovely flat</title>', 'notCalendar'],
    [ics(['UID:a', 'DTSTART:20270305']).slice(0, -20), 'damaged'],
    [404, 'gone'],
    [403, 'denied'],
    [429, 'busy'],
    [503, 'down'],
  ])('that answers %j is refused as %s, and nothing is stored', async (answer, code) => {
    const rental = await rentalWith();
    await expect(rental.add(feedHost.serve(answer))).rejects.toMatchObject({ code: `calendars.${code}` });
    expect((await rental.tab()).calendars).toEqual([]);
  });

  test('names the product to the host, since some refuse a request that does not', async () => {
    const rental = await rentalWith();
    let agent;
    await rental.add(
      feedHost.serve((request, response) => {
        agent = request.headers['user-agent'];
        response.end(ics());
      }),
    );
    expect(agent).toMatch(/^Stayswept/);
  });
});

test('neither the link nor a guest’s name or phone is stored readably', async () => {
  const rental = await rentalWith();
  const event = [
    'UID:Wilhelmina-7',
    'SUMMARY:Wilhelmina',
    'DESCRIPTION:Booking ref: Wilhelmina\\nPhone: 2025550142',
  ];
  await rental.add(feedHost.serve(ics([...event, 'DTSTART:20270305', 'DTEND:20270310']), 'secret-token'));
  const { rows } = await backend.ctx.db.execute(
    sql`select s::text from calendar_sources s union all select b::text from bookings b union all select c::text from cleanings c`,
  );
  expect(await rental.days()).toEqual([10]);
  expect(JSON.stringify(rows)).not.toMatch(/Wilhelmina|2025550142|secret-token/);
});

test('a manager syncs and sees the calendars, but nothing of their links', async () => {
  const rental = await rentalWith({ airbnb: [] });
  const manager = await rental.addManager([rental.property.id]);
  const link = rental.serve('airbnb', [booked('a', 5, 10)]);
  await manager.call(calls.syncOrganisation, { params: { organisationId: rental.organisationId } });
  expect(await manager.call(calls.listCalendars, { params: rental.params })).toMatchObject({
    canEdit: false,
    calendars: [{ stays: 1, linkHint: null }],
  });
  await expect(
    manager.call(calls.addCalendar, { params: rental.params, body: { link } }),
  ).rejects.toMatchObject({ status: 403 });
});

describe('replacing a link', () => {
  async function replacing(feed: Parameters<typeof feedHost.serve>[0]) {
    const rental = await rentalWith({ airbnb: [booked('a', 5, 10), booked('b', 12, 15)] });
    const input = { params: { calendarId: rental.calendarIds.airbnb }, body: { link: feedHost.serve(feed) } };
    return { rental, replace: () => rental.owner.call(calls.replaceCalendarLink, input) };
  }

  test('cancels none that the new link still has, under whatever UID', async () => {
    const { rental, replace } = await replacing([booked('x', 5, 10), booked('y', 20, 22)]);
    const [{ id, version }] = await rental.live();
    await rental.sync({ airbnb: 404 });
    expect(await replace()).toMatchObject({ created: 1, cancelled: 1, calendar: { lastError: null } });
    await rental.owner.call(calls.syncProperty, { params: rental.params });
    expect(await rental.live()).toMatchObject([{ id, version }, { day: '2027-03-22' }]);
    expect(await rental.errors()).toEqual([]);
  });

  test('with an empty calendar is doubted like any other', async () => {
    const { replace } = await replacing([]);
    expect(await replace()).toMatchObject({ cancelled: 0, calendar: { lastError: 'suddenlyEmpty' } });
  });
});

describe('removing a calendar', () => {
  test('says first how many cleanings it cancels: not today’s, nor those that another calendar supports', async () => {
    const rental = await rentalWith({
      airbnb: [booked('today', -2, 1), booked('a', 2, 5), booked('b', 7, 10), booked('c', 12, 15)],
      site: [booked('b', 7, 10)],
      booking: [closed(12, 15)],
    });
    const params = { calendarId: rental.calendarIds.airbnb };
    expect(await rental.owner.call(calls.previewCalendarRemoval, { params })).toEqual({ cancelled: 1 });
    expect(await rental.days()).toEqual([1, 5, 10, 15]);

    expect(await rental.owner.call(calls.removeCalendar, { params })).toEqual({ cancelled: 1 });
    await rental.owner.call(calls.syncProperty, { params: rental.params });
    expect(await rental.days()).toEqual([1, 10, 15]);
    expect(await rental.news()).toEqual(['cancelled']);
  });
});
