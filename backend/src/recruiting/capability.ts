import type { Capability } from '../platform/capability';

export const recruitingCapability: Capability = {};
