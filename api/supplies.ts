import * as calls from '@/contract/supplies/calls';

import { readHook, writeHook } from './query';

export const useSupplies = readHook(calls.listSupplies);
export const useAddSupply = writeHook(calls.addSupply, { inline: true });
export const useEditSupply = writeHook(calls.editSupply, { inline: true });
export const useEnterStock = writeHook(calls.enterStock, { inline: true });
export const useRemoveSupply = writeHook(calls.removeSupply, { inline: true });
