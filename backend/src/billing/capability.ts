import type { Capability } from '../platform/capability';

export const billingCapability: Capability = {};
