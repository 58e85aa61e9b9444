import type { Capability } from '../platform/capability';

export const remindersCapability: Capability = {};
