import * as calls from '@/contract/accounts/calls';

import { readHook, writeHook } from './query';

export const useRequestCode = writeHook(calls.requestCode, { inline: true });
export const useVerifyCode = writeHook(calls.verifyCode, { inline: true });
export const useAccount = readHook(calls.getAccount);
export const useUpdateAccount = writeHook(calls.updateAccount);
export const useRequestEmailCode = writeHook(calls.requestEmailCode, { inline: true });
export const useVerifyEmail = writeHook(calls.verifyEmail, { inline: true });
export const useRemoveEmail = writeHook(calls.removeEmail);
