import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelCleaning, useChangeCleaner, useRestoreCleaning } from '@/api/cleanings';
import { allows } from '@/contract/cleanings/commands';
import type { CleaningDetail } from '@/contract/cleanings/shapes';
import { nameOf } from '@/locales/common-words';

import type { MenuAction } from '../action-menu';
import { confirm } from '../confirm';
import { toast } from '../toast';
import { ChangeCleanerSheet } from './change-cleaner-sheet';
import { DetailsSheet } from './details-sheet';
import { TimeSheet } from './time-sheet';

type ActionName =
  'assign' | 'takeOver' | 'unassign' | 'move' | 'edit' | 'cancel' | 'restore' | 'openJob' | 'openReport';

interface CleaningActions {
  /** False where the cleaning's status does not allow it. */
  actions: Record<ActionName, (MenuAction & { loading?: boolean }) | false>;
  /** The sheet that one of them has opened. */
  sheet: ReactNode;
}

/** All that an organiser can do with a cleaning, for its menu, its footer and its sections. */
export function useCleaningActions(cleaning: CleaningDetail): CleaningActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState<'cleaner' | 'time' | 'details'>();
  const takeOver = useChangeCleaner({ onSuccess: () => toast(t('cleanings.assign.taken')) });
  const unassign = useChangeCleaner();
  const cancel = useCancelCleaning();
  const restore = useRestoreCleaning();
  const { cleaner, readerId, status, version } = cleaning;
  const params = { cleaningId: cleaning.id };
  const isOwnJob = cleaner?.id === readerId;
  const message =
    cleaner && !isOwnJob ? t('cleanings.detail.willBeTold', { name: nameOf(t, cleaner) }) : undefined;

  /** Asks first where the action takes the job from somebody. */
  const askFirst = (
    title: string,
    label: string,
    act: () => void,
  ): Pick<MenuAction, 'label' | 'onPress'> => ({
    label,
    async onPress() {
      const question = { title, message, confirmLabel: label, cancelLabel: t('common.back'), danger: true };
      if (!message || (await confirm(question))) act();
    },
  });

  const actions: CleaningActions['actions'] = {
    assign: allows(cleaning, 'assign') && {
      icon: 'people-outline',
      label: t(cleaner ? 'cleanings.changeCleaner' : 'cleanings.chooseCleaner'),
      onPress: () => setOpen('cleaner'),
    },
    takeOver: allows(cleaning, 'assign') &&
      (!isOwnJob || status === 'pending') && {
        icon: 'hand-left-outline',
        loading: takeOver.isPending,
        ...askFirst(t('cleanings.detail.takeOverTitle'), t('cleanings.myself'), () =>
          takeOver.mutate({ params, body: { cleanerId: readerId, version } }),
        ),
      },
    unassign: allows(cleaning, 'assign') &&
      cleaner !== null && {
        icon: 'person-remove-outline',
        ...askFirst(t('cleanings.detail.unassignTitle'), t('cleanings.detail.unassign'), () =>
          unassign.mutate({ params, body: { cleanerId: null, version } }),
        ),
      },
    move: allows(cleaning, 'reschedule') && {
      icon: 'time-outline',
      label: t('cleanings.detail.changeTime'),
      onPress: () => setOpen('time'),
    },
    edit: allows(cleaning, 'edit') && {
      icon: 'create-outline',
      label: t('cleanings.detail.editDetails'),
      onPress: () => setOpen('details'),
    },
    cancel: allows(cleaning, 'cancel') && {
      icon: 'close-circle-outline',
      danger: true,
      ...askFirst(t('cleanings.detail.cancelTitle'), t('cleanings.detail.cancel'), () =>
        cancel.mutate({ params }),
      ),
    },
    restore: cleaning.cancelReason === 'organiser' && {
      icon: 'refresh',
      label: t('cleanings.detail.restore'),
      loading: restore.isPending,
      onPress: () => restore.mutate({ params }),
    },
    openJob: isOwnJob &&
      (allows(cleaning, 'checkIn') || allows(cleaning, 'finish')) && {
        icon: 'arrow-forward',
        label: t('cleanings.openJob'),
        onPress: () => navigation.navigate('JobRun', params),
      },
    openReport: status === 'done' && {
      icon: 'document-text-outline',
      label: t('cleanings.detail.openReport'),
      onPress: () => navigation.navigate('Report', params),
    },
  };

  const onClose = (): void => setOpen(undefined);
  const sheets = {
    cleaner: <ChangeCleanerSheet cleanings={[cleaning]} onClose={onClose} />,
    time: <TimeSheet cleaning={cleaning} onClose={onClose} />,
    details: <DetailsSheet cleaning={cleaning} onClose={onClose} />,
  };
  return { actions, sheet: open && sheets[open] };
}
