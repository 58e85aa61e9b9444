import { z } from 'zod';

import type { NoticeGroup } from './settings';

export type Target =
  | 'home'
  | 'thread'
  | 'offer'
  | 'mySchedule'
  | 'findJobs'
  | 'cleaning'
  | 'report'
  | 'supplies'
  | 'calendars'
  | 'access'
  | 'member'
  | 'team';

/** What must still be true of a cleaning for a message about it to be worth sending. */
export type Premise = 'offered' | 'theirs' | 'lost' | 'proposed' | 'unassigned' | 'unaccepted' | 'unstarted';

interface KindRules {
  /** Its row in the notification settings, which gives its channels. Without one it stays in the app. */
  group?: NoticeGroup;
  opens: Target;
  /** A message about jobs that are still `offered` carries the link that answers them. */
  premise?: Premise;
  /** A reminder waits out quiet hours. */
  reminder?: true;
}

// Each kind has its title under `notices.kinds` in every language.
const kinds = {
  // To the cleaner.
  offered: { group: 'offers', opens: 'offer', premise: 'offered' },
  moved: { group: 'changes', opens: 'offer', premise: 'offered' },
  movedForArrival: { group: 'changes', opens: 'offer', premise: 'offered' },
  cancelled: { group: 'changes', opens: 'mySchedule', premise: 'lost' },
  takenAway: { group: 'changes', opens: 'mySchedule', premise: 'lost' },
  passedOn: { group: 'changes', opens: 'mySchedule', premise: 'lost' },
  edited: { group: 'details', opens: 'offer', premise: 'theirs' },
  entryCodeChanged: { group: 'details', opens: 'offer', premise: 'theirs' },
  jobClosed: { group: 'details', opens: 'mySchedule' },
  proposalApproved: { group: 'proposals', opens: 'offer', premise: 'theirs' },
  proposalRejected: { group: 'proposals', opens: 'offer', premise: 'offered' },
  proposalLapsed: { group: 'proposals', opens: 'offer', premise: 'theirs' },
  offerReminder: { group: 'reminders', opens: 'offer', premise: 'offered', reminder: true },
  jobTomorrow: { group: 'reminders', opens: 'offer', premise: 'theirs', reminder: true },

  // To the organisers.
  proposed: { group: 'proposals', opens: 'cleaning', premise: 'proposed' },
  proposalWithdrawn: { group: 'progress', opens: 'cleaning' },
  accepted: { group: 'progress', opens: 'cleaning' },
  finished: { group: 'progress', opens: 'report' },
  addendum: { group: 'progress', opens: 'cleaning' },
  declined: { group: 'alerts', opens: 'cleaning', premise: 'unstarted' },
  handedBack: { group: 'alerts', opens: 'cleaning', premise: 'unstarted' },
  needsCleaner: { group: 'alerts', opens: 'cleaning', premise: 'unassigned' },
  unanswered: { group: 'alerts', opens: 'cleaning', premise: 'unaccepted' },
  arrivalConflict: { group: 'alerts', opens: 'cleaning', premise: 'unstarted' },
  broken: { group: 'alerts', opens: 'cleaning' },
  noCheckIn: { group: 'alerts', opens: 'cleaning', premise: 'unstarted' },
  proposalWaiting: { group: 'reminders', opens: 'cleaning', premise: 'proposed', reminder: true },
  notAcceptedTomorrow: { group: 'reminders', opens: 'cleaning', premise: 'unaccepted', reminder: true },
  lowStock: { group: 'supplies', opens: 'cleaning' },
  supplyAlert: { group: 'supplies', opens: 'supplies' },
  calendarFailing: { group: 'calendars', opens: 'calendars', reminder: true },
  calendarEmpty: { group: 'calendars', opens: 'calendars', reminder: true },
  sameGuests: { group: 'calendars', opens: 'calendars', reminder: true },
  stayCutShort: { group: 'calendars', opens: 'calendars', reminder: true },
  managerTookJob: { group: 'team', opens: 'cleaning' },
  memberJoined: { group: 'team', opens: 'member' },
  invitationDeclined: { group: 'team', opens: 'team' },
  memberLeft: { group: 'team', opens: 'team' },
  codesSeen: { group: 'alerts', opens: 'access' },
  madeOwner: { group: 'team', opens: 'team' },
  madeManager: { group: 'team', opens: 'team' },
  smsLimit: { group: 'alerts', opens: 'team' },
  recruitInterest: { group: 'recruiting', opens: 'thread' },

  // To anybody.
  invited: { opens: 'home' },
  removedFromTeam: { group: 'changes', opens: 'home' },
  organisationClosed: { group: 'changes', opens: 'home' },
  recruitRequest: { group: 'recruiting', opens: 'findJobs' },
  hired: { group: 'recruiting', opens: 'thread' },
  notHired: { group: 'recruiting', opens: 'findJobs' },
  chatMessage: { group: 'chat', opens: 'thread' },
} satisfies Record<string, KindRules>;

export type NoticeKind = keyof typeof kinds;

export const noticeKinds: Record<NoticeKind, KindRules> = kinds;

export const noticeKind = z.enum(Object.keys(kinds) as NoticeKind[]);
