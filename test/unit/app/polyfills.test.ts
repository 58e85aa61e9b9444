import { afterAll, expect, it, vi } from 'vitest';

vi.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Pacific/Auckland' }] }));

// An engine without any Intl, so that everything below runs on the polyfills that a phone loads.
vi.stubGlobal('Intl', {});
afterAll(() => vi.unstubAllGlobals());
await import('@/device/polyfills');
const { localDateTime } = await import('@/contract/time');
const { formatterFor } = await import('@/locales/format');

it('knows the phone’s zone', () => {
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('Pacific/Auckland');
});

it.each([
  ['Europe/Lisbon', '2027-07-01T13:00'],
  ['Asia/Kathmandu', '2027-07-01T17:45'],
  ['America/St_Johns', '2027-07-01T09:30'],
])('tells the time at a property in %s', (timeZone, onItsClock) => {
  expect(localDateTime('2027-07-01T12:00:00Z', timeZone)).toBe(onItsClock);
});

it.each(['fr', 'es', 'de', 'it', 'pt'] as const)('has the numbers and plurals of %s', (language) => {
  expect(formatterFor(language).number(1.5)).toBe('1,5');
  expect(new Intl.PluralRules(language).resolvedOptions().locale).toBe(language);
});
