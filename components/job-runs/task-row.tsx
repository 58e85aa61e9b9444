import { memo, type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { JobTask } from '@/contract/job-runs/shapes';
import { taskTitle } from '@/locales/checklist-words';
import { queueWork } from '@/store/job-queue/queue';

import { Button } from '../button';
import { CheckRow } from '../check-row';
import { IconButton } from '../icon-button';
import { Divider, Stack } from '../layout';
import { Pill } from '../pill';
import { space } from '../theme';
import { type Evidence, isSent } from './evidence';
import { EvidenceRows } from './evidence-row';
import { useCamera } from './use-camera';

interface TaskRowProps {
  cleaningId: string;
  timeZone: string;
  task: JobTask;
  done: boolean;
  first: boolean;
  /** All of the job's. */
  evidence: readonly Evidence[];
  /** Given to the task that Finish has pointed at. */
  pointer?: Ref<View>;
}

function PhotoButton({
  cleaningId,
  task,
  evidence,
}: Pick<TaskRowProps, 'cleaningId' | 'task' | 'evidence'>): ReactElement {
  const { t } = useTranslation();
  const openCamera = useCamera();
  const label = t('jobRuns.tasks.takePhoto', { task: taskTitle(t, task.title) });
  const take = (): unknown =>
    openCamera({ cleaningId, step: 'task', taskId: task.id, required: !evidence.some(isSent) });
  return evidence.length === 0 ? (
    <Button
      compact
      variant="tinted"
      icon="camera"
      label={t('media.photo')}
      aria-label={label}
      onPress={take}
    />
  ) : (
    <IconButton icon="camera-outline" tone="link" label={label} onPress={take} />
  );
}

/** Follows `done`, but can be set ahead of it. */
function useTick(done: boolean): [boolean, (ticked: boolean) => void] {
  const [tick, setTick] = useState({ done, shown: done });
  if (tick.done !== done) setTick({ done, shown: done });
  return [tick.shown, (shown) => setTick({ done, shown })];
}

/** One task with its photos. A tick draws only its own row again, which a long list on a slow phone needs. */
export const TaskRow = memo(function TaskRow({
  cleaningId,
  timeZone,
  task,
  done,
  first,
  evidence,
  pointer,
}: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const { id: taskId, frequency, oneOff, photoRequired } = task;
  const [ticked, showTick] = useTick(done);
  const own = evidence.filter((item) => item.taskId === taskId);
  const prompts = photoRequired && own.length === 0 && (ticked || pointer !== undefined);
  const occasion = frequency === 'every' ? null : t(`checklists.frequency.${frequency}`);

  function tick(value: boolean): void {
    showTick(value);
    queueWork(cleaningId, { type: 'tick', taskId, done: value });
  }

  return (
    <View ref={pointer} style={styles.row}>
      {!first && <Divider />}
      <CheckRow
        kind="task"
        label={taskTitle(t, task.title)}
        hint={oneOff ? t('jobRuns.tasks.oneOff') : occasion}
        checked={ticked}
        onChange={tick}
        action={photoRequired && <PhotoButton cleaningId={cleaningId} task={task} evidence={own} />}
      />
      {(prompts || own.length > 0) && (
        <Stack gap="sm" style={styles.below}>
          {prompts && <Pill tone="amber" icon="camera-outline" label={t('jobRuns.tasks.photoNeeded')} />}
          <EvidenceRows items={own} timeZone={timeZone} />
        </Stack>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // A browser then leaves rows that are out of sight alone when another changes.
  row: Platform.select<object>({
    web: { contentVisibility: 'auto', containIntrinsicHeight: 'auto 53px' },
    default: {},
  }),
  // In line with the task's words.
  below: { paddingLeft: 36, paddingBottom: space.md },
});
