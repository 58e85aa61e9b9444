import { addCleaning, readCleaning } from '../../support/cleanings';
import { aHost } from '../../support/host';
import { expect, test } from '../support/fixtures';
import { button, choose, tap } from '../support/taps';

test('a cleaning firm sorts its work by client, and sends its staff to a host as their manager', async ({
  backend,
  open,
}) => {
  const firm = await aHost(backend, { name: 'Rita Lopes' }, 'Bright Cleaning');
  const marek = await firm.addCleaner({ name: 'Marek Kowalski' });
  const clients = { Surgery: 'Dr Sousa', 'Sousa house': 'Dr Sousa', Bakery: 'Pão Quente' };
  for (const [name, clientName] of Object.entries(clients)) {
    const { id } = await firm.addProperty({ name, clientName, kind: 'office' });
    await addCleaning(firm.owner, id, { day: '2027-03-01', time: '18:00' });
  }
  const host = await aHost(backend);
  const loft = await host.addProperty();
  const turnover = await addCleaning(host.owner, loft.id, { day: '2027-03-03' });
  await host.invite({ phone: firm.owner.phone, role: 'manager', propertyIds: [loft.id] });
  const [office, phone] = await Promise.all([open(firm.owner), open(marek)]);

  await tap(office, 'Search and filter');
  await tap(office, 'Client');
  await choose(office, 'Dr Sousa');
  await expect(button(office, /^18:00/)).toHaveText([/Sousa house/, /Surgery.*Dr Sousa/]);

  await tap(office, 'Join');
  await tap(office, 'Show the next cleaning');
  await tap(office, 'Choose a cleaner');
  await tap(office, 'Invite a cleaner');
  await tap(office, 'Choose from Bright Cleaning');
  await choose(office, 'Marek Kowalski');
  await tap(office, 'Send invitation');
  await tap(office, 'Yes, invite');

  await tap(phone, 'Join');
  await tap(phone, 'Accept');
  await expect(button(office, /Accepted.*Harbour Loft.*Marek/)).toBeVisible();
  expect(await readCleaning(host.owner, turnover.id)).toMatchObject({
    status: 'accepted',
    cleaner: { name: 'Marek Kowalski' },
  });

  await tap(office, 'Tagus Stays: switch organisation');
  await choose(office, 'Bright Cleaning');
  await expect(button(office, /^18:00/)).toHaveCount(3);
});
