// The path parameters that several capabilities' calls take.
import { z } from 'zod';

import { id } from './shapes';

export const ofOrganisation = z.object({ organisationId: id });
export const ofMembership = z.object({ membershipId: id });
export const ofProperty = z.object({ propertyId: id });
export const ofCleaning = z.object({ cleaningId: id });
export const ofThread = z.object({ threadId: id });
