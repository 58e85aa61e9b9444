import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { roomsOf } from '@/contract/job-runs/rules';
import type { Job } from '@/contract/job-runs/shapes';

import { Button } from '../button';
import { Card, RowsCard } from '../card';
import { Page } from '../page';
import { space } from '../theme';
import { AsFoundStep } from './as-found-step';
import { CheckInFact } from './check-in-fact';
import { EntryCode } from './entry-code';
import { type Evidence, useEvidence } from './evidence';
import { FinishButton } from './finish-button';
import { FinishStep } from './finish-step';
import { IssueSheet } from './issue-sheet';
import { belongsToNoStep, type JobSheet, JobTools } from './job-tools';
import { RefusedWork } from './refused-work';
import { RestockSheet } from './restock-sheet';
import { SendingLine } from './sending-state';
import { StepChips } from './step-chips';
import { AS_FOUND, FINISH, stepToResume } from './steps';
import { TaskProgress } from './task-progress';
import { TaskRow } from './task-row';
import { useStepScroll } from './use-step-scroll';
import { useSteps } from './use-steps';

interface Place {
  step: string;
  /** The task that Finish has pointed at. */
  taskId?: string;
}

/** A job in progress, a step at a time. */
export function JobWork({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { id: cleaningId, checklist, issues } = job;
  const { timeZone } = job.property;
  const evidence = useEvidence(job);
  const rooms = useMemo(() => roomsOf(checklist.tasks), [checklist.tasks]);
  const steps = useSteps(job, rooms, evidence);
  const [place, setPlace] = useState<Place>(() => ({ step: stepToResume(job, rooms, evidence) }));
  const [sheet, setSheet] = useState<JobSheet>();
  const { scrollRef, contentRef, pointerRef } = useStepScroll(place);
  const goTo = useCallback((step: string) => setPlace({ step }), []);

  const { step } = place;
  const tasks = rooms.find(({ id }) => id === step)?.tasks;
  const next = steps[steps.findIndex(({ id }) => id === step) + 1];
  const shared = { cleaningId, timeZone, evidence };
  const isShown = (item: Evidence): boolean =>
    belongsToNoStep(item) || item.step === step || Boolean(tasks?.some(({ id }) => id === item.taskId));

  const footer = next ? (
    <Button
      icon="arrow-forward"
      label={t('jobRuns.next', { step: next.name })}
      onPress={() => goTo(next.id)}
    />
  ) : (
    <FinishButton
      job={job}
      evidence={evidence}
      onJump={(task) => setPlace({ step: task?.roomId ?? FINISH, taskId: task?.id })}
    />
  );

  return (
    <Page scrollRef={scrollRef} footer={footer}>
      <View ref={contentRef} style={styles.content}>
        <Card>
          <TaskProgress job={job} total={checklist.tasks.length} />
          {step === AS_FOUND && <CheckInFact job={job} timeZone={timeZone} />}
          {job.entryCodeSetAt && <EntryCode job={job} />}
        </Card>
        <RefusedWork cleaningId={cleaningId} isShown={isShown} />
        <StepChips steps={steps} current={step} onChoose={goTo} />
        {step === AS_FOUND && <AsFoundStep job={job} evidence={evidence} />}
        {tasks && (
          <RowsCard>
            <View>
              {tasks.map((task, index) => (
                <TaskRow
                  key={task.id}
                  {...shared}
                  task={task}
                  first={index === 0}
                  done={job.doneTaskIds.includes(task.id)}
                  pointer={task.id === place.taskId ? pointerRef : undefined}
                />
              ))}
            </View>
          </RowsCard>
        )}
        {step === FINISH && <FinishStep job={job} onRestock={() => setSheet('restock')} />}
        <JobTools
          {...shared}
          issues={issues}
          restock={step !== FINISH && job.supplies.length > 0}
          camera={step !== AS_FOUND}
          onOpen={setSheet}
        />
        <SendingLine cleaningId={cleaningId} />
      </View>
      {sheet === 'restock' && <RestockSheet job={job} onClose={() => setSheet(undefined)} />}
      {sheet === 'issue' && <IssueSheet job={job} onClose={() => setSheet(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });
