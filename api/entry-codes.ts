import * as calls from '@/contract/entry-codes/calls';

import { pagedHook, readHook, writeHook } from './query';

export const useEntryCodeState = readHook(calls.getEntryCodeState);
export const useSetEntryCode = writeHook(calls.setEntryCode, { inline: true });
export const useRevealEntryCode = writeHook(calls.revealEntryCode);
export const useCodeLog = pagedHook(calls.listCodeLog, {
  items: (page) => page.items,
  next: (page) => (page.next === null ? null : { before: page.next }),
});
