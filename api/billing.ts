import * as calls from '@/contract/billing/calls';

import { readHook } from './query';

export const useBilling = readHook(calls.getBilling);
