import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { allows } from '@/contract/cleanings/commands';
import { nothingRecorded } from '@/contract/job-runs/rules';
import type { Job } from '@/contract/job-runs/shapes';
import { queueWork } from '@/store/job-queue/queue';

import { ActionMenu } from '../action-menu';
import { useMessageAction } from '../chat/use-message-action';
import { WindowBar } from '../cleanings/window-bar';
import { Sheet } from '../sheet';
import { useEvidence } from './evidence';
import { JobFacts } from './job-facts';

export function JobMenu({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const media = useEvidence(job);
  const message = useMessageAction(job);
  const [showsFacts, setShowsFacts] = useState(false);
  const title = job.property.name;

  return (
    <>
      <ActionMenu
        title={title}
        actions={[
          job.checkIn && {
            icon: 'information-circle-outline',
            label: t('jobRuns.menu.facts'),
            onPress: () => setShowsFacts(true),
          },
          message,
          allows(job, 'undoCheckIn') &&
            nothingRecorded({ ...job, media }) && {
              icon: 'arrow-undo-outline',
              label: t('jobRuns.actions.undoCheckIn'),
              onPress: () => queueWork(job.id, { type: 'undoCheckIn' }),
            },
          allows(job, 'propose') && {
            icon: 'swap-horizontal',
            label: t(job.ownClient ? 'cleanings.offer.manage' : 'jobRuns.menu.change'),
            onPress: () =>
              navigation.navigate(
                job.ownClient ? 'Cleaning' : 'JobOffer',
                { cleaningId: job.id },
                { pop: true },
              ),
          },
        ]}
      />
      <Sheet visible={showsFacts} title={title} onClose={() => setShowsFacts(false)}>
        <WindowBar cleaning={job} />
        <JobFacts job={job} />
      </Sheet>
    </>
  );
}
