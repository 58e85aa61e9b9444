import * as calls from '@/contract/management/calls';

import { readHook, writeHook } from './query';

export const useConnections = readHook(calls.listConnections);
export const useConnection = readHook(calls.getConnection);
export const useAddConnection = writeHook(calls.addConnection, { inline: true });
export const useSyncConnection = writeHook(calls.syncConnection);
export const useImportListings = writeHook(calls.importListings, { inline: true });
export const useReplaceConnectionKey = writeHook(calls.replaceConnectionKey, { inline: true });
/** Asked afresh at each tap, like a write, since its count goes into a confirmation. */
export const usePreviewConnectionRemoval = writeHook(calls.previewConnectionRemoval);
export const useRemoveConnection = writeHook(calls.removeConnection);
