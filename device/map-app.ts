import { Platform } from 'react-native';

import type { Directions } from '@/contract/job-runs/shapes';

/** The link that this device's map app opens. */
export function mapLink({ ios, android }: Directions): string {
  return Platform.OS === 'ios' ? ios : android;
}
