import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { UserRole } from '@/contract/accounts/shapes';

import type { ScreenRoute } from './area';
import { account, type AccountParams } from './areas/account';
import { calendars, type CalendarsParams } from './areas/calendars';
import { checklists, type ChecklistsParams } from './areas/checklists';
import { cleanings, type CleaningsParams } from './areas/cleanings';
import { jobRuns, type JobRunsParams } from './areas/job-runs';
import { management, type ManagementParams } from './areas/management';
import { notices, type NoticesParams } from './areas/notices';
import { properties, type PropertiesParams } from './areas/properties';
import { recruiting, type RecruitingParams } from './areas/recruiting';
import { reports, type ReportsParams } from './areas/reports';
import { schedules, type SchedulesParams } from './areas/schedules';

export const areas = [
  account,
  calendars,
  checklists,
  cleanings,
  jobRuns,
  management,
  notices,
  properties,
  recruiting,
  reports,
  schedules,
];

export const screens = areas.flatMap((area) => Object.entries(area.screens)) as [
  keyof RootParams,
  ScreenRoute,
][];

export const tabs = { ...account.tabs, ...properties.tabs, ...recruiting.tabs, ...schedules.tabs };

export const tabsOfRole = {
  organiser: ['Schedule', 'Properties', 'Team', 'Chat', 'Settings'],
  cleaner: ['Today', 'MySchedule', 'FindJobs', 'Chat', 'Settings'],
} as const satisfies Record<UserRole, (keyof TabParams)[]>;

export type TabParams = Record<keyof typeof tabs, undefined>;

type FrameParams = {
  SignIn: undefined;
  Welcome: undefined;
  Home: NavigatorScreenParams<TabParams> | undefined;
};

export type RootParams = FrameParams &
  AccountParams &
  CalendarsParams &
  ChecklistsParams &
  CleaningsParams &
  JobRunsParams &
  ManagementParams &
  NoticesParams &
  PropertiesParams &
  RecruitingParams &
  ReportsParams &
  SchedulesParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Home'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged.
    interface RootParamList extends RootParams {}
  }
}
