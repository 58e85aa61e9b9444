import type { Capability } from '../platform/capability';

export const offboardingCapability: Capability = {};
