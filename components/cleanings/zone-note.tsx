import type { ReactElement } from 'react';

import type { CleaningSummary } from '@/contract/cleanings/shapes';
import { useFormat } from '@/utils/use-format';

import { Fact } from '../fact';

/** Names the property's time zone, where its clocks differ from the reader's. */
export function ZoneNote({ cleaning }: { cleaning: CleaningSummary }): ReactElement | null {
  const zone = useFormat().foreignZone(cleaning.property.timeZone, cleaning.scheduledStart);
  return zone ? <Fact icon="globe-outline" tone="muted" label={zone} /> : null;
}
