import type { Capability } from '../platform/capability';

export const checklistsCapability: Capability = {};
