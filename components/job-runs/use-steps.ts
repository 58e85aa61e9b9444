import { useTranslation } from 'react-i18next';

import type { RoomKind } from '@/contract/checklists/shapes';
import type { JobRoom } from '@/contract/job-runs/rules';
import type { Job } from '@/contract/job-runs/shapes';
import { roomName } from '@/locales/checklist-words';

import type { IconName } from '../icon';
import type { Evidence } from './evidence';
import type { Step } from './step-chips';
import { AS_FOUND, FINISH, isRoomDone, unticked } from './steps';

const ROOM_ICONS: Record<RoomKind, IconName> = {
  general: 'home-outline',
  kitchen: 'restaurant-outline',
  bathroom: 'water-outline',
  bedroom: 'bed-outline',
  office: 'desktop-outline',
  living: 'tv-outline',
  outdoors: 'leaf-outline',
  leaving: 'exit-outline',
};

/** A job's steps in order, each with how far it has got. */
export function useSteps(job: Job, rooms: readonly JobRoom[], evidence: readonly Evidence[]): Step[] {
  const { t } = useTranslation();
  const roomSteps = rooms.map((room): Step => {
    const { id, name, tasks } = room;
    const ticked = tasks.length - unticked(tasks, job).length;
    return {
      id,
      name: roomName(t, name),
      icon: typeof name === 'string' ? 'grid-outline' : ROOM_ICONS[name.key],
      done: isRoomDone(room, job, evidence),
      tally: ticked > 0 ? `${ticked}/${tasks.length}` : undefined,
    };
  });
  return [
    { id: AS_FOUND, name: t('jobRuns.asFound.step'), icon: 'eye-outline', done: job.score !== null },
    ...roomSteps,
    { id: FINISH, name: t('jobRuns.actions.finish'), icon: 'flag-outline', done: false },
  ];
}
