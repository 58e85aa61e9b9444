import type { Capability } from '../platform/capability';

export const cleaningsCapability: Capability = {};
