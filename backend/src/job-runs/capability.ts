import type { Capability } from '../platform/capability';

export const jobRunsCapability: Capability = {};
