import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetPropertyCleaners } from '@/api/properties';
import { MAX_BACKUPS, type Property } from '@/contract/properties/shapes';
import type { TeamMember } from '@/contract/teams/shapes';

import { RowsCard } from '../card';
import { IconButton } from '../icon-button';
import { ListRow } from '../list-row';
import { Section } from '../section';
import { MemberRow } from '../teams/member-row';
import { MemberSheet } from '../teams/member-sheet';
import { Text } from '../text';
import { toast } from '../toast';

interface BackupCleanersProps {
  property: Property;
  members: TeamMember[];
}

/** Shown once there is somebody who could stand in. */
export function BackupCleaners({ property, members }: BackupCleanersProps): ReactElement | null {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const save = useSetPropertyCleaners({ onSuccess: () => setAdding(false) });
  const ids = property.backupCleanerIds;
  const backups = ids.flatMap((id) => members.filter((member) => member.id === id));
  const candidates = members.filter(({ id }) => id !== property.defaultCleanerId && !ids.includes(id));
  if (ids.length === 0 && candidates.every(({ id }) => id === property.membershipId)) return null;

  const store = (backupCleanerIds: string[]): void =>
    save.mutate({ params: { propertyId: property.id }, body: { backupCleanerIds } });

  function moveUp(id: string, place: number): void {
    const others = ids.filter((other) => other !== id);
    store([...others.slice(0, place - 1), id, ...others.slice(place - 1)]);
  }

  function remove({ id, name }: TeamMember): void {
    store(ids.filter((other) => other !== id));
    toast(t('properties.team.backupRemoved', { name }), { undo: () => store(ids) });
  }

  return (
    <Section plain title={t('properties.team.backups')}>
      <RowsCard>
        {backups.map((backup, place) => (
          <MemberRow
            key={backup.id}
            member={backup}
            subtitle={t('properties.team.backupPlace', { place: place + 1 })}
            action={
              <>
                {place > 0 && (
                  <IconButton
                    icon="arrow-up"
                    tone="muted"
                    label={t('properties.team.askEarlier', { name: backup.name })}
                    disabled={save.isPending}
                    onPress={() => moveUp(backup.id, place)}
                  />
                )}
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('properties.team.removeBackup', { name: backup.name })}
                  disabled={save.isPending}
                  onPress={() => remove(backup)}
                />
              </>
            }
          />
        ))}
        {candidates.length > 0 && ids.length < MAX_BACKUPS && (
          <ListRow
            icon="add"
            tone="primary"
            title={t('properties.team.addBackup')}
            chevron={false}
            onPress={() => setAdding(true)}
          />
        )}
      </RowsCard>
      <Text variant="caption" tone="muted">
        {t('properties.team.backupsHint')}
      </Text>
      {adding && (
        <MemberSheet
          title={t('properties.team.addBackup')}
          members={candidates}
          busy={save.isPending}
          onChoose={({ id }) => store([...ids, id])}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
