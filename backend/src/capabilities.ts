import { accountsCapability } from './accounts/capability';
import { billingCapability } from './billing/capability';
import { calendarsCapability } from './calendars/capability';
import { chatCapability } from './chat/capability';
import { checklistsCapability } from './checklists/capability';
import { cleaningsCapability } from './cleanings/capability';
import { deliveryCapability } from './delivery/capability';
import { entryCodesCapability } from './entry-codes/capability';
import { jobRunsCapability } from './job-runs/capability';
import { managementCapability } from './management/capability';
import { mediaCapability } from './media/capability';
import { noticesCapability } from './notices/capability';
import { offboardingCapability } from './offboarding/capability';
import { placesCapability } from './places/capability';
import type { Capability } from './platform/capability';
import { portfolioCapability } from './portfolio/capability';
import { propertiesCapability } from './properties/capability';
import { recruitingCapability } from './recruiting/capability';
import { remindersCapability } from './reminders/capability';
import { reportsCapability } from './reports/capability';
import { schedulesCapability } from './schedules/capability';
import { seriesCapability } from './series/capability';
import { suppliesCapability } from './supplies/capability';
import { teamsCapability } from './teams/capability';
import { joinInvitingTeams } from './teams/newcomers';

/** In the order that they stand on each other: a capability imports only those before it. */
export const capabilities: Capability[] = [
  accountsCapability(joinInvitingTeams),
  placesCapability,
  noticesCapability,
  teamsCapability,
  propertiesCapability,
  checklistsCapability,
  cleaningsCapability,
  entryCodesCapability,
  suppliesCapability,
  mediaCapability,
  jobRunsCapability,
  seriesCapability,
  calendarsCapability,
  portfolioCapability,
  managementCapability,
  deliveryCapability,
  remindersCapability,
  reportsCapability,
  chatCapability,
  recruitingCapability,
  billingCapability,
  schedulesCapability,
  offboardingCapability,
];
