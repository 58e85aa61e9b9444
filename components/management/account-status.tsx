import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FEED_LIMITS } from '@/contract/calendars/shapes';
import { type Connection, VENDOR_NAMES } from '@/contract/management/shapes';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

import { Button } from '../button';
import { Callout } from '../callout';

interface AccountStatusProps {
  connection: Connection;
  onReplaceKey: () => void;
}

export function AccountStatus({ connection, onReplaceKey }: AccountStatusProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { vendor, lastError, lastSyncAt } = connection;
  if (!lastError) {
    return (
      <Callout tone="green" icon="checkmark-circle">
        {t('calendars.source.synced', { ago: format.ago(lastSyncAt, now) })}
      </Callout>
    );
  }

  const repair = (
    <Button variant="link" compact label={t('management.keys.replace')} onPress={onReplaceKey} />
  );
  return (
    <Callout
      tone="red"
      icon="alert-circle"
      title={t('calendars.source.lastSynced', { when: format.relativeDayTime(lastSyncAt, now) })}
      action={lastError === 'keyRefused' && repair}
    >
      {t(`calendars.errors.${lastError}`, { name: VENDOR_NAMES[vendor], ...FEED_LIMITS })}
    </Callout>
  );
}
