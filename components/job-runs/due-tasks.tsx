import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { roomsOf } from '@/contract/job-runs/rules';
import type { JobTask } from '@/contract/job-runs/shapes';
import { roomName, taskTitle } from '@/locales/checklist-words';

import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import { Section } from '../section';
import { Text } from '../text';

/** The tasks that are due, room by room, to read before checking in. */
export function DueTasks({ tasks }: { tasks: readonly JobTask[] }): ReactElement {
  const { t } = useTranslation();
  const count = (
    <Text variant="small" tone="muted">
      {t('checklists.taskCount', { count: tasks.length })}
    </Text>
  );
  return (
    <Section title={t('cleanings.offer.checklist')} action={count}>
      {roomsOf(tasks).map((room) => (
        <Stack key={room.id} gap="sm">
          <Text variant="strong">{roomName(t, room.name)}</Text>
          {room.tasks.map(({ id, title, photoRequired }) => (
            <Row key={id}>
              <Icon name="ellipse-outline" size={14} />
              <Text tone="secondary" grow>
                {taskTitle(t, title)}
              </Text>
              {photoRequired && (
                <Icon name="camera-outline" size={18} label={t('jobRuns.tasks.photoNeeded')} />
              )}
            </Row>
          ))}
        </Stack>
      ))}
    </Section>
  );
}
