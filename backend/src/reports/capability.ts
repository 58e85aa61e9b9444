import type { Capability } from '../platform/capability';

export const reportsCapability: Capability = {};
