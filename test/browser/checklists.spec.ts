import type { Page } from '@playwright/test';

import * as calls from '@/contract/calls';

import { setChecklist } from '../support/checklist';
import { aHost } from '../support/host';
import { expect, test } from './support/fixtures';
import { button } from './support/taps';

/** The grip sits just left of a task's words. */
async function gripOf(page: Page, title: string) {
  await button(page, title).hover();
  const box = await button(page, title).boundingBox();
  if (!box) throw new Error(`${title} is not on the screen.`);
  return { x: box.x - 20, y: box.y + box.height / 2 };
}

async function swipe(page: Page, { x, y }: { x: number; y: number }, down: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= 12; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y: y + (down * step) / 12 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('tasks are reordered by finger, by mouse and from their menu, and the list still scrolls', async ({
  backend,
  open,
}) => {
  const host = await aHost(backend);
  const { id: propertyId } = await host.addProperty();
  await setChecklist(host.owner, propertyId, {
    Hall: ['Mat', 'Mirror', 'Keys'],
    Sauna: ['Benches'],
    Shed: [...'ABCDEFG'],
  });
  const stored = async () => {
    const { rooms } = await host.owner.call(calls.getChecklist, { params: { propertyId } });
    return rooms.slice(0, 2).map(({ tasks }) => tasks.map(({ title }) => title).join());
  };
  const page = await open(host.owner, `/properties/${propertyId}/checklist`);

  await swipe(page, await gripOf(page, 'Mat'), 120);
  await expect.poll(stored).toEqual(['Mirror,Keys,Mat', 'Benches']);

  const [to, from] = [await gripOf(page, 'Benches'), await gripOf(page, 'Keys')];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y + 5, { steps: 12 });
  await page.mouse.up();
  await expect.poll(stored).toEqual(['Mirror,Mat', 'Benches,Keys']);

  await button(page, 'Actions for Mat').click();
  await button(page, 'Move up').click();
  await expect.poll(stored).toEqual(['Mat,Mirror', 'Benches,Keys']);

  await swipe(page, { x: 200, y: 620 }, -500);
  await expect(button(page, 'Add a room')).toBeInViewport();
});

test('an owner edits a checklist, fills it from the library and copies another', async ({
  backend,
  open,
}) => {
  const host = await aHost(backend);
  const [loft, cottage] = [await host.addProperty(), await host.addProperty({ name: 'Pine Cottage' })];
  await setChecklist(host.owner, loft.id, {});
  await setChecklist(host.owner, cottage.id, { Sauna: ['Wipe the benches', 'Refill the bucket'] });
  const page = await open(host.owner, `/properties/${loft.id}/checklist`);

  await button(page, 'Add a room').click();
  await page.getByLabel('Room name').fill('Sauna');
  await button(page, 'Save').click();
  await button(page, 'Add a task to Sauna').click();
  await page.getByRole('textbox', { name: 'Task' }).fill('Wipe the benches');
  await page.getByLabel('How often').selectOption('Weekly');
  await page.getByRole('switch', { name: 'Photo required' }).check();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Wipe the benches Weekly Photo required')).toBeVisible();

  await button(page, 'Copy from property').click();
  await page.getByRole('radio', { name: 'Pine Cottage' }).click();
  await button(page, 'Copy missing tasks').click();
  await expect(page.getByRole('dialog')).toContainText(/1 task added.*Refill the bucket/);
  await button(page, 'Done').click();

  await button(page, 'Add from library').click();
  await page.getByRole('button', { name: 'Outdoors' }).click();
  await button(page, 'Add: Scrub the barbecue grill').click();
  await button(page, 'Skip: Sweep the balcony or terrace').click();
  await expect(page.getByText('Skipped')).toBeVisible();
  await button(page, 'Edit a copy: Water the plants').click();
  await page.getByRole('textbox', { name: 'Task' }).fill('Water the lemon tree');
  await button(page, 'Save').click();
  await expect(button(page, 'Add: Water the plants')).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await button(page, 'Actions for Scrub the barbecue grill').click();
  await button(page, 'Delete task').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete task' }).click();
  await expect(button(page, 'Water the lemon tree Weekly')).toBeVisible();
  await expect(page.getByText('3 tasks · 1 photo')).toBeVisible();
});
