import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { JobOffer } from '@/contract/cleanings/shapes';
import { roomName, taskTitle } from '@/locales/checklist-words';
import { dotted } from '@/locales/common-words';

import { Icon } from '../icon';
import { InfoRow } from '../info-row';
import { Row } from '../layout';
import { List } from '../list';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { space } from '../theme';

/** How much work a job is, and on a tap each of its tasks. */
export function ChecklistPreview({ offer }: { offer: JobOffer }): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const tasks = [
    ...offer.extraTasks.map((task) => ({ ...task, room: t('cleanings.tasks.title') })),
    ...offer.tasks,
  ];
  if (tasks.length === 0) return null;
  const photos = tasks.filter(({ photoRequired }) => photoRequired).length;
  const amount = dotted(
    t('checklists.taskCount', { count: tasks.length }),
    photos > 0 && t('checklists.photoCount', { count: photos }),
  );
  return (
    <>
      <InfoRow
        icon="checkbox-outline"
        caption={t('cleanings.offer.checklist')}
        value={amount}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('cleanings.offer.checklist')}
        subtitle={amount}
        onClose={() => setOpen(false)}
        fill
      >
        <List
          layout="rows"
          items={tasks}
          keyOf={({ id }) => id}
          sectionOf={({ room }) => roomName(t, room)}
          renderItem={({ title, photoRequired }) => (
            <Row style={styles.task}>
              <Text tone="secondary" grow>
                {taskTitle(t, title)}
              </Text>
              {photoRequired && <Icon name="camera-outline" label={t('checklists.task.photoRequired')} />}
            </Row>
          )}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ task: { paddingVertical: space.md } });
