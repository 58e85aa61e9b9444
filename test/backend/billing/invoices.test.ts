import { expect, it, onTestFinished } from 'vitest';

import { issueMonthlyInvoices, markPaid } from '@/backend/src/billing/invoices';
import * as calls from '@/contract/calls';
import { startBackend } from '@/test/support/backend';
import { aHost } from '@/test/support/host';

async function backendWith(settings) {
  const backend = await startBackend({ settings });
  onTestFinished(() => backend.close());
  return backend;
}

async function hostWith(backend, properties) {
  backend.clock.advance(1);
  const { owner, organisationId, addProperty } = await aHost(backend);
  for (let added = 0; added < properties; added += 1) await addProperty();
  return { billing: () => owner.call(calls.getBilling, { params: { organisationId } }) };
}

it('is free, with no invoices, where no price is set', async () => {
  const backend = await backendWith({});
  const host = await hostWith(backend, 3);
  await backend.sweep();
  expect(await host.billing()).toMatchObject({
    plan: { properties: 3, price: null, monthlyAmount: 0 },
    invoices: [],
  });
});

it('bills the properties past the allowance once a month, numbered without gaps', async () => {
  const backend = await backendWith({ BILLING_PRICE: '4.10', BILLING_FREE_PROPERTIES: '1' });
  const [large, small, middling] = [
    await hostWith(backend, 4),
    await hostWith(backend, 1),
    await hostWith(backend, 2),
  ];

  await Promise.all([issueMonthlyInvoices(backend.ctx), issueMonthlyInvoices(backend.ctx)]);
  backend.clock.set('2027-04-01T00:01:00Z');
  await backend.sweep();
  await backend.sweep();
  expect(await markPaid(backend.ctx, 1)).toBe(true);
  expect(await markPaid(backend.ctx, 5)).toBe(false);

  expect((await large.billing()).invoices).toMatchObject([
    { number: 3, month: '2027-04-01', amount: 1230, currency: 'EUR', paidAt: null },
    { number: 1, month: '2027-03-01', amount: 1230, paidAt: '2027-04-01T00:01:00.000Z' },
  ]);
  expect((await middling.billing()).invoices).toMatchObject([{ number: 4, amount: 410 }, { number: 2 }]);
  expect((await small.billing()).invoices).toEqual([]);
});
