import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddLibraryTask, useSkipLibraryTask } from '@/api/checklists';
import { LIBRARY, type LibraryKey } from '@/contract/checklists/library';
import { usualRooms } from '@/contract/checklists/placing';
import type { Additions, Checklist } from '@/contract/checklists/shapes';
import { roomName, taskTitle } from '@/locales/checklist-words';
import { useFormat } from '@/utils/use-format';

import { Button } from '../button';
import { Card } from '../card';
import { Row, Stack } from '../layout';
import { List } from '../list';
import { NoMatches } from '../no-matches';
import { Pill } from '../pill';
import { Text } from '../text';
import { toast } from '../toast';
import { isInUse } from './library-use';
import { TaskFacts } from './task-facts';
import { TaskFormSheet } from './task-form-sheet';

interface ForProperty {
  propertyId: string;
  checklist: Checklist;
}

interface OneTask extends ForProperty {
  libraryKey: LibraryKey;
}

/** Library tasks, each to add, to edit a copy of, or to skip. */
export function LibraryTasks({
  keys,
  header,
  ...property
}: ForProperty & { keys: LibraryKey[]; header?: ReactNode }): ReactElement {
  const [copying, setCopying] = useState<LibraryKey>();
  return (
    <>
      <List
        items={keys}
        keyOf={(key) => key}
        header={header}
        empty={<NoMatches />}
        renderItem={(key) => <TaskCard libraryKey={key} onEditCopy={() => setCopying(key)} {...property} />}
      />
      {copying && <EditCopySheet libraryKey={copying} onClose={() => setCopying(undefined)} {...property} />}
    </>
  );
}

function useAddedToast(): (additions: Additions) => void {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ added }) =>
    toast(
      t('checklists.library.addedTo', { rooms: format.list(added.map(({ room }) => roomName(t, room))) }),
    );
}

function TaskCard({
  propertyId,
  checklist,
  libraryKey: key,
  onEditCopy,
}: OneTask & { onEditCopy: () => void }): ReactElement {
  const { t } = useTranslation();
  const add = useAddLibraryTask({ onSuccess: useAddedToast() });
  const skip = useSkipLibraryTask();
  const params = { propertyId };
  const task = taskTitle(t, { key });
  const added = isInUse(checklist, key);
  const skipped = !added && checklist.skippedKeys.includes(key);
  const named = (action: string): { label: string; 'aria-label': string } => ({
    label: action,
    'aria-label': t('checklists.library.actionOn', { action, task }),
  });

  const actions = (
    <Row gap="lg" wrap>
      {added && <Pill tone="green" icon="checkmark" label={t('checklists.library.added')} />}
      {skipped && <Pill label={t('checklists.library.skipped')} />}
      {!added && !skipped && (
        <Button
          compact
          variant="tinted"
          icon="add"
          {...named(t('common.add'))}
          loading={add.isPending}
          onPress={() => add.mutate({ params, body: { key } })}
        />
      )}
      {!skipped && (
        <Button variant="link" {...named(t('checklists.library.editCopy'))} onPress={onEditCopy} />
      )}
      {!added && (
        <Button
          variant="link"
          {...named(t(skipped ? 'checklists.library.bringBack' : 'checklists.library.skip'))}
          disabled={skip.isPending}
          onPress={() => skip.mutate({ params, body: { key, skipped: !skipped } })}
        />
      )}
    </Row>
  );
  return (
    <Card footer={actions}>
      <Stack gap="xs">
        <Text variant="strong" tone={skipped ? 'muted' : 'text'}>
          {task}
        </Text>
        <TaskFacts {...LIBRARY[key]} />
      </Stack>
    </Card>
  );
}

function EditCopySheet({
  propertyId,
  checklist: { rooms },
  libraryKey: key,
  onClose,
}: OneTask & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const add = useAddLibraryTask({ inline: true, onSuccess: useAddedToast() });
  const { room: kind, frequency, photoRequired = false } = LIBRARY[key];
  const usual = format.list(usualRooms(rooms, kind).map(({ name }) => roomName(t, name)));
  return (
    <TaskFormSheet
      translated
      title={t('checklists.library.editCopy')}
      initial={{ roomId: null, title: taskTitle(t, { key }), frequency, photoRequired }}
      rooms={rooms}
      usualRooms={usual || roomName(t, { key: kind, number: null })}
      saving={add}
      onSave={({ roomId, ...details }) =>
        add.mutate(
          { params: { propertyId }, body: { key, roomId: roomId ?? undefined, ...details } },
          { onSuccess: onClose },
        )
      }
      onClose={onClose}
    />
  );
}
