// The operator's command line: `npm run operator -- COMMAND`.
import { resolve } from 'node:path';

import { formatterFor } from '@/locales/format';

import { buildBackend } from './backend';
import { markPaid, unpaidInvoices } from './billing/invoices';
import { importAddresses } from './places/import-addresses';
import type { Context } from './platform/context';
import { exitOnSetupError, readSettings, SetupError } from './platform/settings';
import { productionServices } from './services/production';

const USAGE = `Usage: npm run operator -- COMMAND

  unpaid-invoices         List the invoices that are not paid
  mark-paid NUMBER        Mark an invoice as paid
  import-addresses FILE   Add streets from an OpenAddresses CSV file`;

type Command = (ctx: Context) => Promise<unknown>;

async function listUnpaid(ctx: Context): Promise<void> {
  const format = formatterFor('en');
  const rows = (await unpaidInvoices(ctx)).map(({ number, organisationName, month, amount, currency }) => ({
    number,
    organisation: organisationName,
    month: format.monthYear(month),
    amount: format.money(amount, currency),
  }));
  if (rows.length > 0) console.table(rows);
  else console.log('No invoice is waiting to be paid.');
}

async function settle(ctx: Context, number: string): Promise<void> {
  const exists = /^\d{1,9}$/.test(number) && (await markPaid(ctx, Number(number)));
  if (!exists) throw new SetupError(`There is no invoice ${number}.`);
  console.log(`Invoice ${number} is paid.`);
}

function commandFor([name, argument, ...extra]: string[]): Command {
  if (extra.length > 0) throw new SetupError(USAGE);
  if (name === 'unpaid-invoices' && !argument) return listUnpaid;
  if (name === 'mark-paid' && argument) return (ctx) => settle(ctx, argument);
  if (name === 'import-addresses' && argument) {
    // npm runs scripts in the project's root, and says in INIT_CWD where the operator stood.
    return (ctx) => importAddresses(ctx, resolve(process.env.INIT_CWD ?? '', argument), console.log);
  }
  throw new SetupError(USAGE);
}

async function run(): Promise<void> {
  const command = commandFor(process.argv.slice(2));
  const settings = readSettings(process.env);
  const backend = await buildBackend(settings, await productionServices(settings));
  await command(backend.ctx).finally(() => backend.close());
}

await run().catch(exitOnSetupError);
