import type { Capability } from '../platform/capability';

export const calendarsCapability: Capability = {};
