import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { restockCounters } from '@/contract/job-runs/rules';
import type { Job, JobTask } from '@/contract/job-runs/shapes';
import { roomName, taskTitle } from '@/locales/checklist-words';
import { dotted } from '@/locales/common-words';
import { queueWork } from '@/store/job-queue/queue';

import { Button } from '../button';
import { confirm } from '../confirm';
import { Stack } from '../layout';
import { ListRow } from '../list-row';
import { Sheet } from '../sheet';
import { type Evidence, isSent } from './evidence';
import { stillNeedPhoto, unticked } from './steps';

/** How many unticked tasks the question names. */
const NAMED = 5;

interface FinishButtonProps {
  job: Job;
  evidence: readonly Evidence[];
  /** Goes to what is missing: a task, or else the score. */
  onJump: (task?: JobTask) => void;
}

function queueFinish(job: Job, score: number, evidence: readonly Evidence[]): void {
  // Counters that were left as they started count as shown.
  const restocks = restockCounters(job)
    .filter(({ recorded }) => !recorded)
    .map(({ supplyId, quantity }) => ({ supplyId, quantity }));
  if (restocks.length > 0) queueWork(job.id, { type: 'restock', restocks });
  const awaitedMediaIds = evidence.filter((item) => !isSent(item)).map(({ id }) => id);
  queueWork(job.id, { type: 'finish', score, awaitedMediaIds });
}

/** Finishes the job, or names what it still needs. Unticked tasks only need a confirmation. */
export function FinishButton({ job, evidence, onJump }: FinishButtonProps): ReactElement {
  const { t } = useTranslation();
  const [blocked, setBlocked] = useState(false);
  const [finished, setFinished] = useState(false);
  const { score, checklist } = job;
  const lacking = stillNeedPhoto(checklist.tasks, evidence);

  function confirmUnticked(left: JobTask[]): Promise<boolean> {
    const names = left.slice(0, NAMED).map(({ title }) => `• ${taskTitle(t, title)}`);
    return confirm({
      title: t('jobRuns.finish.unticked', { count: left.length }),
      message: [...names, ...(left.length > NAMED ? ['…'] : []), '', t('jobRuns.finish.final')].join('\n'),
      confirmLabel: t('jobRuns.finish.anyway'),
      cancelLabel: t('jobRuns.finish.keepWorking'),
    });
  }

  async function finish(): Promise<void> {
    if (score === null || lacking.length > 0) return setBlocked(true);
    const left = unticked(checklist.tasks, job);
    if (left.length > 0 && !(await confirmUnticked(left))) return onJump(left[0]);
    setFinished(true);
    queueFinish(job, score, evidence);
  }

  function jump(task?: JobTask): void {
    setBlocked(false);
    onJump(task);
  }

  return (
    <>
      <Button icon="checkmark-done" label={t('jobRuns.finish.action')} loading={finished} onPress={finish} />
      <Sheet
        visible={blocked}
        title={t('jobRuns.finish.blocked')}
        subtitle={t('jobRuns.finish.blockedHint')}
        onClose={() => setBlocked(false)}
      >
        <Stack gap="none">
          {lacking.map((task) => (
            <ListRow
              key={task.id}
              icon="camera-outline"
              tone="amber"
              title={taskTitle(t, task.title)}
              subtitle={dotted(t('jobRuns.tasks.photoNeeded'), roomName(t, task.room))}
              onPress={() => jump(task)}
            />
          ))}
          {score === null && (
            <ListRow
              icon="star-outline"
              tone="amber"
              title={t('jobRuns.actions.score')}
              subtitle={t('jobRuns.score.question')}
              onPress={jump}
            />
          )}
        </Stack>
      </Sheet>
    </>
  );
}
