import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyChecklist } from '@/api/checklists';
import { useProperty, usePropertyNames } from '@/api/properties';
import type { Additions } from '@/contract/checklists/shapes';
import { roomName, taskTitle } from '@/locales/checklist-words';

import { Button } from '../button';
import { Callout } from '../callout';
import { CheckRow } from '../check-row';
import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import { List } from '../list';
import { NoMatches } from '../no-matches';
import { searchProperties } from '../properties/search';
import { QueryState } from '../query-state';
import { SearchField, WORTH_SEARCHING } from '../search-field';
import { Sheet } from '../sheet';
import { SubmitButton } from '../submit-button';
import { Text } from '../text';

interface CopySheetProps {
  propertyId: string;
  onClose: () => void;
}

export function CopySheet({ propertyId, onClose }: CopySheetProps): ReactElement {
  const { t } = useTranslation();
  const organisationId = useProperty(propertyId).data?.organisationId;
  const names = usePropertyNames(organisationId ? { params: { organisationId } } : undefined);
  const copy = useCopyChecklist();
  const [search, setSearch] = useState('');
  const [fromPropertyId, choose] = useState<string>();
  if (copy.data) return <AddedSheet added={copy.data.added} onClose={onClose} />;

  const others = names.data?.properties.filter(({ id }) => id !== propertyId) ?? [];
  const footer = fromPropertyId && (
    <SubmitButton
      label={t('checklists.copy.action')}
      saving={copy}
      onPress={() => copy.mutate({ params: { propertyId }, body: { fromPropertyId } })}
    />
  );
  return (
    <Sheet
      fill
      title={t('checklists.copy.title')}
      subtitle={t('checklists.copy.explanation')}
      onClose={onClose}
      header={others.length >= WORTH_SEARCHING && <SearchField value={search} onChange={setSearch} />}
      footer={footer}
    >
      <QueryState query={names}>
        {() => (
          <List
            layout="rows"
            items={searchProperties(others, search)}
            keyOf={({ id }) => id}
            renderItem={({ id, name, town }) => (
              <CheckRow
                kind="radio"
                label={name}
                hint={town}
                checked={id === fromPropertyId}
                onChange={() => choose(id)}
              />
            )}
            empty={<NoMatches />}
          />
        )}
      </QueryState>
    </Sheet>
  );
}

function AddedSheet({ added, onClose }: Additions & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const count = added.flatMap(({ titles }) => titles).length;
  return (
    <Sheet
      title={t('checklists.copy.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Callout role="status" tone="green" icon="checkmark-circle">
        {count > 0 ? t('checklists.copy.added', { count }) : t('checklists.copy.nothingMissing')}
      </Callout>
      {added.map(({ room, titles }) => (
        <Stack key={roomName(t, room)} gap="sm">
          <Text variant="heading">{roomName(t, room)}</Text>
          {titles.map((title) => (
            <Row key={taskTitle(t, title)} align="flex-start">
              <Icon name="add" tone="green" />
              <Text tone="secondary">{taskTitle(t, title)}</Text>
            </Row>
          ))}
        </Stack>
      ))}
    </Sheet>
  );
}
