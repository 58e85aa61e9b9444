import * as calls from '@/contract/reports/calls';

import { pagedHook, readHook, writeHook } from './query';

export const useReport = readHook(calls.getReport);
export const useReports = pagedHook(calls.listReports, {
  items: (page) => page.reports,
  next: (page) => (page.next ? { cursor: page.next } : null),
});
/** Made anew at every tap, as a write is. */
export const useExportReport = writeHook(calls.exportReport);
