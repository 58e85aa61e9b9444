import type { Capability } from '../platform/capability';

export const managementCapability: Capability = {};
