import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCodeLog, useEntryCodeState } from '@/api/entry-codes';
import { useProperty } from '@/api/properties';
import { EmptyState } from '@/components/empty-state';
import { CodeLogRow } from '@/components/entry-codes/code-log-row';
import { EntryCodeCard } from '@/components/entry-codes/entry-code-card';
import { EntryCodeSheet } from '@/components/entry-codes/entry-code-sheet';
import { ErrorNote } from '@/components/error-note';
import { List } from '@/components/list';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';

import type { PropertyTabProps } from '../../navigation/property-tabs';

export function PropertyAccessScreen({ propertyId }: PropertyTabProps): ReactElement {
  const { t } = useTranslation();
  const state = useEntryCodeState({ params: { propertyId } });
  const log = useCodeLog({ params: { propertyId }, query: {} });
  const timeZone = useProperty(propertyId).data?.timeZone;
  const [editing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);

  return (
    <QueryState query={state}>
      {({ setAt }) => (
        <Page layout="fill">
          <List
            header={
              setAt ? (
                <EntryCodeCard propertyId={propertyId} setAt={setAt} onChange={edit} />
              ) : (
                <EmptyState
                  picture="key"
                  title={t('entryCodes.none')}
                  message={t('entryCodes.rule')}
                  action={{ icon: 'add', label: t('entryCodes.add'), onPress: edit }}
                />
              )
            }
            items={log.data ?? []}
            keyOf={({ sequence }) => String(sequence)}
            sectionOf={() => t('entryCodes.log.title')}
            renderItem={(entry) => <CodeLogRow entry={entry} timeZone={timeZone} />}
            footer={<ErrorNote error={log.error} />}
            paging={log}
            onRefresh={log.refetch}
          />
          {editing && (
            <EntryCodeSheet
              propertyId={propertyId}
              hasCode={setAt !== null}
              onClose={() => setEditing(false)}
            />
          )}
        </Page>
      )}
    </QueryState>
  );
}
