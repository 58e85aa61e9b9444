import type { Capability } from '../platform/capability';

export const deliveryCapability: Capability = {};
