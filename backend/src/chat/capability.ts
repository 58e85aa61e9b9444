import type { Capability } from '../platform/capability';

export const chatCapability: Capability = {};
