import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from './confirm';

export function confirmDiscard(t: TFunction): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    danger: true,
  });
}

/** Asks before a screen with unsaved text is left. After saving, call the result, and then navigate. */
export function useDiscardGuard(dirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
