import { useTranslation } from 'react-i18next';

import type { CleaningSummary } from '@/contract/cleanings/shapes';

import type { MenuAction } from '../action-menu';
import { useTeamChat } from './use-team-chat';

/** Lets a job's cleaner write to its organisers. Somebody who works for themselves has none. */
export function useMessageAction(job: CleaningSummary | undefined): MenuAction | undefined {
  const { t } = useTranslation();
  const chat = useTeamChat();
  if (!job?.cleaner || job.ownClient) return undefined;
  const { cleaner, property } = job;
  return {
    icon: 'chatbubble-outline',
    label: t('chat.message'),
    onPress: () => chat.open(cleaner.id, property.id),
  };
}
