import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CleaningSummary } from '@/contract/cleanings/shapes';
import { dotted, nameOf } from '@/locales/common-words';

import { Avatar } from '../avatar';
import { Button } from '../button';
import { Card } from '../card';
import { Fact } from '../fact';
import { Row } from '../layout';
import { shownStatus } from '../status';
import { Text } from '../text';
import { CardFlags, CardHead } from './card-parts';

interface OrganiserCardProps {
  cleaning: CleaningSummary;
  onPress: () => void;
  onLongPress?: () => void;
  onChooseCleaner?: () => void;
  selected?: boolean;
  showDay?: boolean;
}

export function OrganiserCard({
  cleaning,
  onChooseCleaner,
  showDay,
  ...card
}: OrganiserCardProps): ReactElement {
  const { t } = useTranslation();
  const { cleaner, property } = cleaning;
  const flags = <CardFlags cleaning={cleaning} showGuests />;
  const footer = onChooseCleaner && shownStatus(cleaning) === 'unassigned' && (
    <Row justify="space-between" wrap style={styles.choose}>
      <Button variant="link" label={t('cleanings.chooseCleaner')} onPress={onChooseCleaner} />
      {flags}
    </Row>
  );
  return (
    <Card {...card} footer={footer}>
      <CardHead cleaning={cleaning} showDay={showDay} />
      {property.clientName ? <Fact icon="briefcase-outline" label={property.clientName} /> : null}
      {!footer && (
        <Row justify="space-between" wrap>
          <Row style={styles.cleaner}>
            {cleaner && <Avatar name={cleaner.name} size={26} />}
            <Text variant="small" tone="secondary" numberOfLines={1}>
              {cleaner &&
                dotted(nameOf(t, cleaner), cleaner.status === 'invited' && t('cleanings.notJoined'))}
            </Text>
          </Row>
          {flags}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cleaner: { flexShrink: 1 },
  // The link keeps its full target, and the card the height of its neighbours.
  choose: { marginVertical: -10 },
});
