import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { newId } from '@/device/new-id';
import { capture, type Subject } from '@/store/job-queue/capture';
import { useUser } from '@/store/session';

import { confirm } from '../confirm';
import { toast } from '../toast';

type Wanted = Pick<Subject, 'cleaningId' | 'step'> & Partial<Subject>;

/** Opens the camera, for a photo unless told otherwise. It resolves to the id of what was taken, if anything. */
export function useCamera(): (wanted: Wanted) => Promise<string | undefined> {
  const { t } = useTranslation();
  const userId = useUser().id;

  async function offerSettings(): Promise<void> {
    const agreed = await confirm({
      title: t('media.denied.title'),
      message: t('media.denied.message'),
      confirmLabel: t('media.denied.action'),
    });
    if (agreed) await Linking.openSettings();
  }

  return async ({ cleaningId, step, id = newId(), kind = 'photo', taskId = null, required = false }) => {
    const outcome = await capture(userId, { id, cleaningId, kind, step, taskId, required }).catch(() =>
      toast(t('media.notSaved'), { error: true }),
    );
    if (outcome === 'denied') await offerSettings();
    return outcome === 'queued' ? id : undefined;
  };
}
