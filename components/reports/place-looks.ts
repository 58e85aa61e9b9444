import type { CheckInPlace } from '@/contract/cleanings/state';

import type { IconName } from '../icon';
import type { Tone } from '../theme';

export const PLACE_LOOKS: Record<CheckInPlace, { icon: IconName; tone: Tone }> = {
  on_site: { icon: 'checkmark-circle-outline', tone: 'green' },
  off_site: { icon: 'warning-outline', tone: 'amber' },
  no_location: { icon: 'warning-outline', tone: 'amber' },
  unconfirmed: { icon: 'help-circle-outline', tone: 'neutral' },
};
