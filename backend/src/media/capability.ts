import type { Capability } from '../platform/capability';

export const mediaCapability: Capability = {};
