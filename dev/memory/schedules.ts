import * as calls from '@/contract/calls';
import { localDay } from '@/contract/time';

import type { AddRoute } from './route';
import { type View, viewsWhere } from './views';
import { PLACE_FACTS, type World, ZONE } from './world';

export function addScheduleRoutes(on: AddRoute, world: World): void {
  const between = ({ from, to }: { from: string; to: string }): View[] =>
    viewsWhere(world, ({ day }) => day >= from && day <= to);
  const jobsOf = (userId: string): View[] => viewsWhere(world, ({ cleanerId }) => cleanerId === userId);

  on(calls.listSchedule, ({ query }) => ({ cleanings: between(query), next: null }));

  on(calls.countScheduleDays, ({ query }) => {
    const days = [...new Set(between(query).map(({ day }) => day))];
    return {
      days: days.map((day) => ({ day, count: between({ from: day, to: day }).length })),
      nextDay: viewsWhere(world, ({ day }) => day > query.to)[0]?.day ?? null,
    };
  });

  on(calls.getAgenda, ({ user }) => ({
    jobs: jobsOf(user.id),
    offers: jobsOf(user.id).filter(({ status }) => status === 'pending'),
  }));

  on(calls.listMyJobs, ({ user, query }) => {
    const today = localDay(world.clock.now(), ZONE);
    return {
      cleanings: jobsOf(user.id).filter(({ day }) => (day < today ? 'past' : 'coming') === query.when),
      next: null,
    };
  });

  on(calls.listPropertyNames, () => ({
    properties: [...world.places.values()].map((place) => ({ ...place, ...PLACE_FACTS })),
  }));
  on(calls.getDistancesFromHome, () => ({}));
  on(calls.getAttention, () => ({ groups: [] }));
  on(calls.getDaysOff, () => ({ daysOff: [], jobDays: [], conflicts: [] }));

  on(calls.getSetUp, () => {
    const [place] = world.places.values();
    const property = place ? { ...place, ...PLACE_FACTS } : null;
    return { property, hasCleanings: true, hasCleaner: true };
  });
}
