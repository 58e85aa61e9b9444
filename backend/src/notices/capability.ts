import type { Capability } from '../platform/capability';

export const noticesCapability: Capability = {};
