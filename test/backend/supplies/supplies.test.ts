import { expect, it } from 'vitest';

import { transact } from '@/backend/src/platform/transaction';
import { recordRestocks } from '@/backend/src/supplies/restocks';
import * as calls from '@/contract/calls';
import { HOUR } from '@/contract/time';
import { addCleaning } from '@/test/support/cleanings';
import { aHost } from '@/test/support/host';
import { inboxOf } from '@/test/support/messages';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile();

async function aCupboard(soapSettings) {
  const { owner, organisationId, addProperty } = await aHost(backend);
  const { id: propertyId } = await addProperty();
  const list = () => owner.call(calls.listSupplies, { params: { propertyId } });
  const soap = async () => (await list()).find(({ usual }) => usual === 'soap');
  const params = { supplyId: (await soap()).id };
  await owner.call(calls.editSupply, { params, body: soapSettings });

  return {
    list,
    soap,
    book: (day, guests) => addCleaning(owner, propertyId, { day, guests }),
    enter: (kind, amount) => owner.call(calls.enterStock, { params, body: { kind, amount } }),
    restock: ({ id }, quantity) =>
      transact(backend.ctx, (tx) =>
        recordRestocks(tx, { id, organisationId, propertyId }, [{ ...params, quantity }]),
      ),
    alerts: async () => (await inboxOf(owner)).filter(({ kind }) => kind === 'supplyAlert'),
  };
}

it('starts a property with the usual list, untracked and silent', async () => {
  const { list, book, alerts } = await aCupboard({});
  await book('2027-03-02', 4);
  await backend.sweep();

  expect((await list()).map(({ stock, low }) => ({ stock, low }))).toEqual(
    Array(7).fill({ stock: null, low: false }),
  );
  expect(await alerts()).toEqual([]);
});

it('warns when the next two cleanings would leave less than the threshold, and looks no further', async () => {
  const { soap, book, enter } = await aCupboard({ stock: 5, perGuest: 1, alertThreshold: 1 });
  for (const day of ['2027-03-02', '2027-03-04', '2027-03-06']) await book(day, 2);
  await backend.sweep();
  expect(await soap()).toMatchObject({ low: false });

  await enter('recount', 4.5);
  expect(await soap()).toMatchObject({ low: true, runsOutIn: null });
  await enter('recount', 3);
  expect(await soap()).toMatchObject({ low: true, runsOutIn: 2 });
});

it('tells the organiser once, and again only after the alert has cleared', async () => {
  const { book, enter, alerts } = await aCupboard({ stock: 3, perGuest: 1, alertThreshold: 1 });
  await book('2027-03-02', 4);
  await Promise.all([backend.sweep(), backend.sweep()]);
  await enter('recount', 2);
  expect(await alerts()).toHaveLength(1);

  backend.clock.advance(HOUR);
  await enter('purchase', 10);
  await enter('recount', 1);
  expect(await alerts()).toHaveLength(2);
});

it('takes a restock off the stock once, however often it is sent or corrected', async () => {
  const { soap, book, restock } = await aCupboard({ stock: 1.3 });
  const cleaning = await book('2027-03-01', 2);
  const stockAfter = async (quantity) => {
    await restock(cleaning, quantity);
    return (await soap()).stock;
  };

  expect([await stockAfter(0.1), await stockAfter(0.1), await stockAfter(5), await stockAfter(1)]).toEqual([
    1.2, 1.2, 0, 0.3,
  ]);
});

it('leaves an untracked supply untracked after a restock', async () => {
  const { soap, book, restock } = await aCupboard({});
  await restock(await book('2027-03-01', 2), 2);
  expect(await soap()).toMatchObject({ stock: null, low: false });
});
