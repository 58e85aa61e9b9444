import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Calendar } from '@/contract/calendars/shapes';

import { NumberedSteps } from '../numbered-steps';

export const PLATFORMS = [
  { platform: 'airbnb', name: 'Airbnb' },
  { platform: 'booking', name: 'Booking.com' },
  { platform: 'vrbo', name: 'Vrbo' },
] as const;

export type Platform = (typeof PLATFORMS)[number]['platform'] | 'other';

export function platformOf(calendar: Calendar): Platform {
  return PLATFORMS.find(({ name }) => name === calendar.name)?.platform ?? 'other';
}

/** Where a platform keeps its export link. */
export function LinkSteps({ platform }: { platform: Platform }): ReactElement {
  const { t } = useTranslation();
  const steps = (['first', 'second', 'third'] as const).map((step) =>
    t(`calendars.link.steps.${platform}.${step}`),
  );
  return <NumberedSteps steps={steps} />;
}
