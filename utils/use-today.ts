import { lightFormat } from 'date-fns/lightFormat';

import { useNow } from './use-now';

/** The day on the reader's own calendar. */
export function useToday(): string {
  return lightFormat(useNow(), 'yyyy-MM-dd');
}
