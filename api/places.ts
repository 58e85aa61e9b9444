import * as calls from '@/contract/places/calls';

import { readHook } from './query';

export const useTownSuggestions = readHook(calls.suggestTowns, { keepPrevious: true });
export const useStreetSuggestions = readHook(calls.suggestStreets, { keepPrevious: true });
export const useTimeZones = readHook(calls.listTimeZones, { staleTime: Infinity });
