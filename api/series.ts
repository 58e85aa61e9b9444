import * as calls from '@/contract/series/calls';

import { readHook, writeHook } from './query';

export const usePropertySeries = readHook(calls.listSeries);
/** It fills a form, so an earlier reading is never shown. */
export const useSeries = readHook(calls.getSeries, { gcTime: 0 });
export const useCreateSeries = writeHook(calls.createSeries, { inline: true });
export const useChangeSeries = writeHook(calls.changeSeries, { inline: true });
export const useEndSeries = writeHook(calls.endSeries);
