import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CleaningDetail } from '@/contract/cleanings/shapes';
import { nameOf } from '@/locales/common-words';

import type { MenuAction } from '../action-menu';
import { Avatar } from '../avatar';
import { Button } from '../button';
import { Callout } from '../callout';
import { Row, Stack } from '../layout';
import { Section } from '../section';
import { ContactButtons } from '../teams/contact-buttons';
import { Text } from '../text';

interface CleanerSectionProps {
  cleaning: CleaningDetail;
  /** False once the cleaning has started. */
  change: MenuAction | false;
}

export function CleanerSection({ cleaning, change }: CleanerSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { cleaner, cleanerPhone, cleanerCompletedCount: count, proposalNote } = cleaning;
  if (!cleaner) return null;

  const standing =
    cleaner.status === 'invited'
      ? t('cleanings.notJoined')
      : count > 0 && t('schedules.cleanings', { count });

  return (
    <Section>
      <Row justify="flex-end" gap="xs" wrap>
        <Row gap="md" style={styles.person}>
          <Avatar name={cleaner.name} />
          <Stack gap="none" grow>
            <Text variant="lead" weight="semibold">
              {nameOf(t, cleaner)}
            </Text>
            {standing ? (
              <Text variant="caption" tone="muted">
                {standing}
              </Text>
            ) : null}
          </Stack>
        </Row>
        {change && <Button variant="link" label={change.label} onPress={change.onPress} />}
      </Row>
      {proposalNote ? <Callout>{t('cleanings.quoted', { words: proposalNote })}</Callout> : null}
      {cleanerPhone && cleaner.id !== cleaning.readerId && (
        <ContactButtons
          membershipId={cleaner.id}
          phone={cleanerPhone}
          canChat={cleaner.status === 'active'}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ person: { flexGrow: 1, flexBasis: 190 } });
