import type { Capability } from '../platform/capability';

export const propertiesCapability: Capability = {};
