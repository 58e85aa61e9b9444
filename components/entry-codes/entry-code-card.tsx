import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRevealEntryCode } from '@/api/entry-codes';

import { Button } from '../button';
import { Card } from '../card';
import { IconTile } from '../icon-tile';
import { Columns, Row, Stack } from '../layout';
import { Text } from '../text';

interface EntryCodeCardProps {
  propertyId: string;
  setAt: string;
  onChange: () => void;
}

/** The code stays on the server until its owner asks, so that the log holds real views only. */
export function EntryCodeCard({ propertyId, setAt, onChange }: EntryCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const { data: revealed, mutate: reveal, reset: hide, isPending } = useRevealEntryCode();
  useFocusEffect(useCallback(() => hide, [hide]));
  useEffect(() => hide, [hide, setAt]);

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="key-outline" tone="primary" />
        <Stack gap="xs" grow>
          <Text variant="caption" tone="muted">
            {t('entryCodes.title')}
          </Text>
          {revealed ? (
            <Text variant="title" selectable>
              {revealed.code}
            </Text>
          ) : (
            <Text variant="title" role="img" aria-label={t('entryCodes.hidden')}>
              • • • • • •
            </Text>
          )}
        </Stack>
      </Row>
      <Text variant="small" tone="muted">
        {t('entryCodes.rule')}
      </Text>
      <Columns>
        <Button
          compact
          variant="secondary"
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(revealed ? 'entryCodes.hide' : 'entryCodes.show')}
          loading={isPending}
          onPress={revealed ? hide : () => reveal({ params: { propertyId } })}
        />
        <Button compact label={t('entryCodes.change')} onPress={onChange} />
      </Columns>
    </Card>
  );
}
