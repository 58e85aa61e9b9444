import type { PropertyKind } from '@/contract/properties/shapes';

import type { IconName } from '../icon';

export const KIND_ICONS: Record<PropertyKind, IconName> = {
  rental: 'bed-outline',
  home: 'home-outline',
  office: 'business-outline',
};
