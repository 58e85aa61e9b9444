import type { UserRole } from '../accounts/shapes';
import { noticeKinds, type Target } from './kinds';
import type { Notice } from './shapes';

interface Destination {
  /** The screen's address, with `:name` for a fact of the notice. */
  screen?: string;
  /** Where a notice leads whose subjects are on different screens. */
  tab: string;
  /** Whose tab that is. */
  role?: UserRole;
}

const DESTINATIONS: Record<Target, Destination> = {
  home: { tab: '/' },
  thread: { screen: '/chat/:threadId', tab: '/chat' },
  offer: { screen: '/offers/:cleaningId', tab: '/today', role: 'cleaner' },
  mySchedule: { tab: '/my-schedule', role: 'cleaner' },
  findJobs: { tab: '/find-jobs', role: 'cleaner' },
  cleaning: { screen: '/cleanings/:cleaningId', tab: '/schedule', role: 'organiser' },
  report: { screen: '/reports/:cleaningId', tab: '/schedule', role: 'organiser' },
  supplies: { screen: '/properties/:propertyId/supplies', tab: '/schedule', role: 'organiser' },
  calendars: { screen: '/properties/:propertyId/calendars', tab: '/schedule', role: 'organiser' },
  access: { screen: '/properties/:propertyId/access', tab: '/properties', role: 'organiser' },
  member: { screen: '/team/:personId', tab: '/team', role: 'organiser' },
  team: { tab: '/team', role: 'organiser' },
};

type Fact = 'threadId' | 'cleaningId' | 'propertyId' | 'personId';

/** The screen that a notice opens, in the app and from the link in a message. */
export function destinationOf({ kind, subjects, personId }: Notice): Destination & { path: string } {
  const destination = DESTINATIONS[noticeKinds[kind].opens];
  const { screen = '', tab } = destination;
  const fact = /:(\w+)/.exec(screen)?.[1] as Fact | undefined;
  const [only, ...others] = new Set(subjects.map((subject) => fact && { ...subject, personId }[fact]));
  return { ...destination, path: only && others.length === 0 ? screen.replace(`:${fact}`, only) : tab };
}
