import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshTopics } from '@/api/cache';
import { useChangeMember } from '@/api/teams';
import type { Property } from '@/contract/properties/shapes';
import type { TeamMember } from '@/contract/teams/shapes';

import { Avatar } from '../avatar';
import { RowsCard } from '../card';
import { CheckRow } from '../check-row';
import { Section } from '../section';
import { MemberRow } from '../teams/member-row';
import { useMemberLabel } from '../teams/use-member-label';
import { Text } from '../text';

interface PropertyManagersProps {
  property: Property;
  members: TeamMember[];
}

/** Shown only in a team that has managers. An owner ticks those who run this property. */
export function PropertyManagers({ property, members }: PropertyManagersProps): ReactElement | null {
  const { t } = useTranslation();
  const labelOf = useMemberLabel();
  const change = useChangeMember({ onSuccess: () => refreshTopics(['team']) });
  const owns = property.role === 'owner';
  const runsIt = ({ propertyIds }: TeamMember): boolean => propertyIds.includes(property.id);
  const managers = members.filter((member) => member.role === 'manager' && (owns || runsIt(member)));
  if (managers.length === 0) return null;

  function setRuns({ id, propertyIds }: TeamMember, runs: boolean): void {
    const others = propertyIds.filter((other) => other !== property.id);
    change.mutate({
      params: { membershipId: id },
      body: { role: 'manager', propertyIds: runs ? [...others, property.id] : others },
    });
  }

  return (
    <Section plain title={t('teams.sections.manager')}>
      <RowsCard>
        {managers.map((manager) =>
          owns ? (
            <CheckRow
              key={manager.id}
              leading={<Avatar name={manager.name} size={36} />}
              label={labelOf(manager)}
              checked={runsIt(manager)}
              disabled={change.isPending}
              onChange={(runs) => setRuns(manager, runs)}
            />
          ) : (
            <MemberRow key={manager.id} member={manager} subtitle={t('teams.roles.manager')} />
          ),
        )}
      </RowsCard>
      {owns && (
        <Text variant="caption" tone="muted">
          {t('properties.team.managersHint')}
        </Text>
      )}
    </Section>
  );
}
