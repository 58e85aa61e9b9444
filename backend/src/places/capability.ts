import type { Capability } from '../platform/capability';

export const placesCapability: Capability = {};
