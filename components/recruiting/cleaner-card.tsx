import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { backendUrl } from '@/api/client';
import type { NearbyCleaner } from '@/contract/recruiting/shapes';
import { dotted } from '@/locales/common-words';
import { LANGUAGE_NAMES } from '@/locales/language-names';

import { Avatar } from '../avatar';
import { Card } from '../card';
import { Fact } from '../fact';
import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { useKilometres } from './distances';

interface CleanerCardProps {
  cleaner: NearbyCleaner;
  onOpenChat?: () => void;
  footer?: ReactNode;
}

export function CleanerCard({ cleaner, onOpenChat, footer }: CleanerCardProps): ReactElement {
  const { t } = useTranslation();
  const kilometres = useKilometres();
  const { name, photoPath, experience, languages } = cleaner;
  return (
    <Card onPress={onOpenChat} footer={footer}>
      <Row gap="md">
        <Avatar name={name} photoUrl={photoPath && backendUrl(photoPath)} />
        <Stack gap="none" grow>
          <Text variant="lead" weight="semibold">
            {name}
          </Text>
          <Text variant="small" tone="secondary">
            {dotted(
              t('recruiting.search.away', { distance: kilometres(cleaner.distanceKm) }),
              t('schedules.cleanings', { count: cleaner.completedCount }),
            )}
          </Text>
        </Stack>
        {onOpenChat && (
          <Icon name="chatbubble-outline" size={22} tone="link" label={t('recruiting.openChat')} />
        )}
      </Row>
      {experience && <Fact icon="ribbon-outline" label={t(`recruiting.experience.${experience}`)} />}
      {languages.length > 0 && (
        <Fact icon="globe-outline" label={dotted(...languages.map((each) => LANGUAGE_NAMES[each]))} />
      )}
      {cleaner.membershipId && (
        <Fact icon="checkmark-circle" tone="green" label={t('recruiting.search.inTeam')} />
      )}
    </Card>
  );
}
