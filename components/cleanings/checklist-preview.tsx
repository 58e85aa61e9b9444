import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobOffer } from '@/contract/cleanings/shapes';
import { roomName, taskTitle } from '@/locales/checklist-words';

import { Icon } from '../icon';
import { InfoRow } from '../info-row';
import { List } from '../list';
import { ListRow } from '../list-row';
import { Sheet } from '../sheet';
import { dotted } from './words';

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
    t('cleanings.offer.tasks', { count: tasks.length }),
    photos > 0 && t('cleanings.offer.photos', { count: photos }),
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
            <ListRow
              title={taskTitle(t, title)}
              trailing={
                photoRequired && <Icon name="camera-outline" label={t('cleanings.tasks.photoRequired')} />
              }
            />
          )}
        />
      </Sheet>
    </>
  );
}
