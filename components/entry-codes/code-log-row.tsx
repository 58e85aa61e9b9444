import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeLogEntry } from '@/contract/entry-codes/shapes';
import { dotted, nameOf } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';

import { Avatar } from '../avatar';
import { Card } from '../card';
import { Row, Stack } from '../layout';
import { Text } from '../text';

interface CodeLogRowProps {
  entry: CodeLogEntry;
  timeZone: string | undefined;
}

export function CodeLogRow({ entry, timeZone }: CodeLogRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = timeZone && format.foreignZone(timeZone, entry.at);

  return (
    <Card>
      <Row gap="md">
        <Avatar name={entry.person?.name} size={40} />
        <Stack gap="none" grow>
          <Text variant="strong">{nameOf(t, entry.person)}</Text>
          <Text variant="small" tone="secondary">
            {t(`entryCodes.log.${entry.kind}`)}
          </Text>
          <Text variant="caption" tone="muted">
            {dotted(format.dateTime(entry.at, timeZone), zone)}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
