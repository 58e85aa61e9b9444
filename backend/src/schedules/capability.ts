import type { Capability } from '../platform/capability';

export const schedulesCapability: Capability = {};
