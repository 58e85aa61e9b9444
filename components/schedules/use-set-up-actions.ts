import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMembers } from '@/api/teams';
import type { Property } from '@/contract/properties/shapes';

interface Action {
  label: string;
  onPress: () => void;
}

export type FirstProperty = Pick<Property, 'id' | 'kind' | 'organisationId' | 'membershipId'>;

/** The likeliest way to take each step that follows the property, and the other way to get it cleanings. */
export function useSetUpActions({
  id: propertyId,
  kind,
  organisationId,
}: FirstProperty): Record<'cleanings' | 'otherCleanings' | 'cleaner', Action> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = useMembers({ params: { organisationId } }).data?.members ?? [];
  const calendar = {
    label: t('shell.titles.addCalendar'),
    onPress: () => navigation.navigate('AddCalendar', { propertyId }),
  };
  const recurring = {
    label: t('series.setUp'),
    onPress: () => navigation.navigate('NewCleaning', { propertyId, recurring: true }),
  };
  const invite = {
    label: t('teams.invite.cleaner.title'),
    onPress: () => navigation.navigate('Invite', { propertyId }),
  };
  const choose = {
    label: t('properties.team.choose'),
    onPress: () => navigation.navigate('Property', { propertyId, screen: 'PropertyTeam' }),
  };

  return {
    cleanings: kind === 'rental' ? calendar : recurring,
    otherCleanings: kind === 'rental' ? recurring : calendar,
    cleaner: members.some(({ role }) => role === 'cleaner') ? choose : invite,
  };
}
