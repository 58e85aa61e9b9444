import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditCleaning } from '@/api/cleanings';
import { allows } from '@/contract/cleanings/commands';
import { type CleaningDetail, extraTaskInput } from '@/contract/cleanings/shapes';
import type { ExtraTask } from '@/contract/cleanings/state';

import { Button } from '../button';
import { SwitchField } from '../fields/switch-field';
import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';
import { IconButton } from '../icon-button';
import { Stack } from '../layout';
import { ListRow } from '../list-row';
import { Section } from '../section';
import { toast } from '../toast';

/** Tasks for this cleaning alone. Once it starts, they are part of its checklist. */
export function ExtraTasksSection({ cleaning }: { cleaning: CleaningDetail }): ReactElement | null {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const edit = useEditCleaning();
  if (!allows(cleaning, 'edit')) return null;
  const params = { cleaningId: cleaning.id };

  const remove = ({ id, ...addTask }: ExtraTask): void => {
    const undo = (): void => edit.mutate({ params, body: { addTask } });
    edit.mutate(
      { params, body: { removeTaskId: id } },
      { onSuccess: () => toast(t('cleanings.tasks.removed'), { undo }) },
    );
  };

  return (
    <Section
      title={t('cleanings.tasks.title')}
      action={
        <Button
          variant="link"
          label={t('common.add')}
          aria-label={t('cleanings.tasks.add')}
          onPress={() => setAdding(true)}
        />
      }
    >
      {cleaning.extraTasks.length > 0 && (
        <Stack gap="none">
          {cleaning.extraTasks.map((task) => (
            <ListRow
              key={task.id}
              icon={task.photoRequired ? 'camera-outline' : 'checkbox-outline'}
              title={task.title}
              subtitle={task.photoRequired ? t('checklists.task.photoRequired') : null}
              action={
                <IconButton
                  icon="trash-outline"
                  label={t('cleanings.tasks.remove', { title: task.title })}
                  onPress={() => remove(task)}
                />
              }
            />
          ))}
        </Stack>
      )}
      {adding && <ExtraTaskSheet cleaningId={cleaning.id} onClose={() => setAdding(false)} />}
    </Section>
  );
}

function ExtraTaskSheet({ cleaningId, onClose }: { cleaningId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const save = useEditCleaning({ inline: true, onSuccess: onClose });
  const { control, formState, handleSubmit } = useZodForm(extraTaskInput, {
    title: '',
    photoRequired: false,
  });
  const submit = handleSubmit((addTask) => save.mutate({ params: { cleaningId }, body: { addTask } }));
  return (
    <FormSheet
      title={t('cleanings.tasks.add')}
      subtitle={t('cleanings.tasks.hint')}
      dirty={formState.isDirty}
      onClose={onClose}
      saving={save}
      submitLabel={t('common.add')}
      onSubmit={submit}
    >
      <TextField
        control={control}
        name="title"
        icon="checkbox-outline"
        label={t('checklists.task.title')}
        autoFocus
      />
      <SwitchField
        control={control}
        name="photoRequired"
        icon="camera-outline"
        label={t('checklists.task.photoRequired')}
      />
    </FormSheet>
  );
}
