import type { Capability } from '../platform/capability';

export const teamsCapability: Capability = {};
