import type { Capability } from '../platform/capability';

export const entryCodesCapability: Capability = {};
