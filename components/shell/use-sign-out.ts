import { useTranslation } from 'react-i18next';

import { countUnsentWork } from '@/store/job-queue/queue';
import { signOut } from '@/store/session';

import { confirm } from '../confirm';

/** Signs out once the user has confirmed it. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();

  return async () => {
    const count = countUnsentWork();
    const agreed = await confirm({
      title: t('settings.signOut.question'),
      message: count > 0 ? t('jobRuns.unsent.signOut', { count }) : t('settings.signOut.consequence'),
      confirmLabel: t('settings.signOut.action'),
      danger: count > 0,
    });
    if (agreed) await signOut();
  };
}
