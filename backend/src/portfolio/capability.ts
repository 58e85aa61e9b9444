import type { Capability } from '../platform/capability';

export const portfolioCapability: Capability = {};
