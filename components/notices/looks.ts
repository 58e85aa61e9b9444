import { type NoticeKind, noticeKinds } from '@/contract/notices/kinds';
import type { NoticeGroup } from '@/contract/notices/settings';

import type { IconName } from '../icon';
import type { Tone } from '../theme';

interface Look {
  icon: IconName;
  tone: Tone;
}

const GROUP_LOOKS: Record<NoticeGroup, Look> = {
  offers: { icon: 'sparkles-outline', tone: 'amber' },
  changes: { icon: 'close-circle-outline', tone: 'neutral' },
  proposals: { icon: 'swap-horizontal-outline', tone: 'violet' },
  reminders: { icon: 'alarm-outline', tone: 'amber' },
  alerts: { icon: 'alert-circle-outline', tone: 'red' },
  calendars: { icon: 'calendar-outline', tone: 'amber' },
  details: { icon: 'create-outline', tone: 'primary' },
  progress: { icon: 'checkmark-outline', tone: 'primary' },
  supplies: { icon: 'cube-outline', tone: 'amber' },
  team: { icon: 'people-outline', tone: 'primary' },
  recruiting: { icon: 'search-outline', tone: 'cyan' },
  chat: { icon: 'chatbubble-outline', tone: 'primary' },
};

const KIND_LOOKS: Partial<Record<NoticeKind, Look>> = {
  moved: { icon: 'time-outline', tone: 'amber' },
  movedForArrival: { icon: 'time-outline', tone: 'amber' },
  entryCodeChanged: { icon: 'key-outline', tone: 'primary' },
  proposalWithdrawn: GROUP_LOOKS.proposals,
  finished: { icon: 'checkmark-done-outline', tone: 'green' },
  broken: { icon: 'construct-outline', tone: 'red' },
  codesSeen: { icon: 'key-outline', tone: 'red' },
};

export function lookOf(kind: NoticeKind): Look {
  return KIND_LOOKS[kind] ?? GROUP_LOOKS[noticeKinds[kind].group ?? 'team'];
}
