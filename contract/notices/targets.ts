import type { UserRole } from '../accounts/shapes';

interface Destination {
  /** The screen's address, with `:name` for a fact of the notice. */
  path: string;
  /** Where a notice leads whose subjects are on different screens. */
  list?: string;
  /** The home screen that it belongs to. */
  role?: UserRole;
}

const destinations = {
  home: { path: '/' },
  thread: { path: '/chat/:threadId', list: '/chat' },
  offer: { path: '/offers/:cleaningId', list: '/today', role: 'cleaner' },
  mySchedule: { path: '/my-schedule', role: 'cleaner' },
  findJobs: { path: '/find-jobs', role: 'cleaner' },
  cleaning: { path: '/cleanings/:cleaningId', list: '/schedule', role: 'organiser' },
  report: { path: '/reports/:cleaningId', list: '/schedule', role: 'organiser' },
  supplies: { path: '/properties/:propertyId/supplies', list: '/schedule', role: 'organiser' },
  calendars: { path: '/properties/:propertyId/calendars', list: '/schedule', role: 'organiser' },
  access: { path: '/properties/:propertyId/access', list: '/properties', role: 'organiser' },
  team: { path: '/team', role: 'organiser' },
} satisfies Record<string, Destination>;

export type Target = keyof typeof destinations;

type Ids = Partial<Record<'cleaningId' | 'propertyId' | 'threadId', string>>;

/** The screen that a notice opens, in the app and from a link in a message. */
export function destinationOf(target: Target, subjects: Ids[]): Omit<Destination, 'list'> {
  const { path, list = path, role }: Destination = destinations[target];
  const name = /:(\w+)/.exec(path)?.[1] as keyof Ids | undefined;
  const [only, ...others] = new Set(subjects.map((subject) => name && subject[name]));
  return { path: only && others.length === 0 ? path.replace(`:${name}`, only) : list, role };
}
