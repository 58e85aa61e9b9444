import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChecklist } from '@/api/checklists';
import { useProperty } from '@/api/properties';
import { useHasSeveralProperties } from '@/api/teams';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { DraggableChecklist } from '@/components/checklists/draggable-checklist';
import { type Editing, EditingSheet } from '@/components/checklists/editing-sheet';
import { EmptyState } from '@/components/empty-state';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Page } from '@/components/page';
import { useNextStep } from '@/components/properties/use-next-step';
import { QueryState } from '@/components/query-state';
import { Text } from '@/components/text';

import type { PropertyTabProps } from '../../navigation/property-tabs';

export function PropertyChecklistScreen({ propertyId, navigation }: PropertyTabProps): ReactElement {
  const { t } = useTranslation();
  const checklist = useChecklist({ params: { propertyId } });
  const nextStep = useNextStep(propertyId);
  const canCopy = useHasSeveralProperties(useProperty(propertyId).data?.organisationId);
  const [editing, setEditing] = useState<Editing>();
  const rooms = checklist.data?.rooms ?? [];
  const tasks = rooms.flatMap((room) => room.tasks);
  const photoCount = tasks.filter((task) => task.photoRequired).length;

  const openLibrary = (): void => navigation.navigate('TaskLibrary', { propertyId });
  const copy = (): void => setEditing({ sheet: 'copy' });
  const addRoom = (
    <Button
      variant="outline"
      icon="add"
      label={t('checklists.room.add')}
      onPress={() => setEditing({ sheet: 'room' })}
    />
  );

  const empty = (
    <EmptyState
      picture="checklist"
      title={t('checklists.empty.title')}
      message={t('checklists.empty.message')}
      action={{ label: t('checklists.addFromLibrary'), onPress: openLibrary }}
    >
      {canCopy && <Button variant="outline" label={t('checklists.copy.title')} onPress={copy} />}
      {addRoom}
    </EmptyState>
  );
  const list = (
    <DraggableChecklist
      propertyId={propertyId}
      rooms={rooms}
      onEdit={setEditing}
      header={
        <RowsCard>
          <ListRow
            icon="library-outline"
            tone="primary"
            title={t('checklists.addFromLibrary')}
            onPress={openLibrary}
          />
          {canCopy && (
            <ListRow icon="copy-outline" tone="violet" title={t('checklists.copy.title')} onPress={copy} />
          )}
        </RowsCard>
      }
      footer={
        <Stack>
          {addRoom}
          <Text variant="caption" tone="muted" center>
            {t('checklists.taskCount', { count: tasks.length })} ·{' '}
            {t('checklists.photoCount', { count: photoCount })}
          </Text>
        </Stack>
      }
    />
  );

  return (
    <Page layout="fill" footer={nextStep}>
      <QueryState query={checklist}>{() => (rooms.length > 0 ? list : <Page>{empty}</Page>)}</QueryState>
      {editing && (
        <EditingSheet
          editing={editing}
          propertyId={propertyId}
          rooms={rooms}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Page>
  );
}
