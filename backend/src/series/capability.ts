import type { Capability } from '../platform/capability';

export const seriesCapability: Capability = {};
