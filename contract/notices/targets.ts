import type { UserRole } from '../accounts/shapes';

interface Destination {
  /** The screen's address, with `:name` for a fact of the notice. */
  screen?: string;
  /** Where a notice leads whose subjects are on different screens. */
  tab: string;
  /** Whose tab that is. */
  role?: UserRole;
}

const destinations = {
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
  team: { tab: '/team', role: 'organiser' },
} satisfies Record<string, Destination>;

export type Target = keyof typeof destinations;

type Ids = Partial<Record<'cleaningId' | 'propertyId' | 'threadId', string>>;

/** The screen that a notice opens, in the app and from a link in a message. */
export function destinationOf(target: Target, subjects: Ids[]): Destination & { path: string } {
  const destination: Destination = destinations[target];
  const { screen = '', tab } = destination;
  const name = /:(\w+)/.exec(screen)?.[1] as keyof Ids | undefined;
  const [only, ...others] = new Set(subjects.map((subject) => name && subject[name]));
  return { ...destination, path: only && others.length === 0 ? screen.replace(`:${name}`, only) : tab };
}
