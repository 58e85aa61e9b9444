import type { Capability } from '../platform/capability';

export const suppliesCapability: Capability = {};
