import { useTranslation } from 'react-i18next';

import { signOut } from '@/store/session';

import { confirm } from '../confirm';

/** Signs out once the user has confirmed it. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();

  return async () => {
    const agreed = await confirm({
      title: t('settings.signOut.question'),
      message: t('settings.signOut.consequence'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (agreed) await signOut();
  };
}
