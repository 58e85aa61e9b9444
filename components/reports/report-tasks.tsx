import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { roomsOf } from '@/contract/job-runs/rules';
import type { JobTask } from '@/contract/job-runs/shapes';
import type { Report } from '@/contract/reports/shapes';
import { splitTasks } from '@/contract/reports/tasks';
import { roomName, taskTitle } from '@/locales/checklist-words';

import { Icon, type IconName } from '../icon';
import { Row, Stack } from '../layout';
import { Pill } from '../pill';
import { Section } from '../section';
import { Text } from '../text';
import type { Tone } from '../theme';

interface TaskSectionProps {
  title: string;
  tasks: JobTask[];
  icon: IconName;
  tone: Tone;
}

function TaskSection({ title, tasks, icon, tone }: TaskSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (tasks.length === 0) return null;
  return (
    <Section title={title} action={<Pill tone={tone} label={String(tasks.length)} />}>
      {roomsOf(tasks).map((room) => (
        <Stack key={room.id} gap="xs">
          <Text variant="caption" tone="muted">
            {roomName(t, room.name)}
          </Text>
          {room.tasks.map((task) => (
            <Row key={task.id} align="flex-start">
              <Icon name={icon} tone={tone} />
              <Text grow>{taskTitle(t, task.title)}</Text>
            </Row>
          ))}
        </Stack>
      ))}
    </Section>
  );
}

/** The checklist by room. What was left comes first. */
export function ReportTasks({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { done, notDone } = splitTasks(report);
  return (
    <>
      <TaskSection title={t('reports.notDone')} tasks={notDone} icon="close" tone="amber" />
      <TaskSection title={t('jobRuns.late.tasks')} tasks={done} icon="checkmark" tone="green" />
    </>
  );
}
