import type { Page } from '@playwright/test';

import * as calls from '@/contract/calls';

import { aHost } from '../support/host';
import { expect, test } from './support/fixtures';
import { tap } from './support/taps';

const idInAddress = (page: Page) => /[\da-f-]{36}/.exec(page.url())?.[0] ?? '';

test('a new host answers five questions and gets a checklist for each room', async ({ backend, open }) => {
  const olivia = await backend.signIn();
  const page = await open(olivia, '/properties', { geolocation: { latitude: 38.8003, longitude: -9.3791 } });

  await tap(page, 'Add a property');
  await page.getByLabel('Property name').fill('Pine Cottage');
  await tap(page, 'Next');
  await page.getByLabel('Town').fill('sintra, portugal');
  await tap(page, 'Next');
  await expect(page.getByText('choose it from the suggestions')).toBeVisible();
  await tap(page, /^Sintra/);
  await page.getByLabel('Street and number').fill('8 Rua dos Pinheiros');
  await tap(page, 'Use my location');
  await expect(page.getByText('Exact position set')).toBeVisible();
  await tap(page, 'Next');
  await tap(page, 'More: Bedrooms');
  await tap(page, 'Next');
  await expect(page.getByText('How many guests can stay?')).toBeVisible();
  await tap(page, 'Next');
  await tap(page, 'Create the checklist');

  await expect(page.getByRole('tab', { name: 'Checklist', selected: true })).toBeVisible();
  await expect(page.getByText('Bedroom 2').first()).toBeAttached();
  expect(await olivia.call(calls.getProperty, { params: { propertyId: idInAddress(page) } })).toMatchObject({
    name: 'Pine Cottage',
    street: '8 Rua dos Pinheiros',
    town: 'Sintra',
    lat: 38.8003,
    positionExact: true,
    timeZone: 'Europe/Lisbon',
    maxGuests: 4,
  });
});

test('an owner pins, edits, duplicates, archives and restores a property', async ({ backend, open }) => {
  const { owner, addProperty } = await aHost(backend);
  const { id: propertyId } = await addProperty({ positionExact: false });
  const page = await open(owner, '/properties');
  const choose = async (action: string | RegExp) => {
    await tap(page, 'Property options');
    await tap(page, action);
  };

  await tap(page, /^Harbour Loft/);
  await choose(/^Address and position/);
  await tap(page, 'Paste coordinates');
  await page.getByLabel('Coordinates or map link').fill('-9,1271; 38,7119');
  await tap(page, 'Use this position');
  await expect(page.getByText(/That is [\d,]+ km from Lisbon/)).toBeVisible();
  await tap(page, 'Cancel');
  await page.getByLabel('Coordinates or map link').fill('38,7119; -9,1271');
  await tap(page, 'Use this position');
  await tap(page, 'Save');

  await choose('Edit details');
  await page.getByLabel('Notes for cleaners').fill('Third floor, no lift.');
  await tap(page, 'Time zone, Lisbon');
  await page.getByRole('searchbox').fill('azores');
  await page.getByRole('radio', { name: 'Azores' }).tap();
  await tap(page, 'Save');

  await choose('Duplicate');
  await page.getByLabel('Name of the copy').fill('Harbour Attic');
  await tap(page, 'Duplicate');
  await tap(page, 'Save');
  await choose('Archive');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Archive' }).tap();
  await expect(page.getByText('Archived: no cleanings are planned')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, '1 archived property');
  await tap(page, /^Harbour Attic/);
  await choose('Restore');

  await expect(page.getByText('Harbour Attic is in use again')).toBeVisible();
  expect(await owner.call(calls.getProperty, { params: { propertyId } })).toMatchObject({
    lng: -9.1271,
    positionExact: true,
    timeZone: 'Atlantic/Azores',
    cleanerNotes: 'Third floor, no lift.',
  });
});
