import * as calls from '@/contract/calls';

import { readHook } from './query';

export const useBilling = readHook(calls.getBilling);
