import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveEmail } from '@/api/accounts';
import { updateUser, useUser } from '@/store/session';

import { RowsCard } from '../card';
import { confirm } from '../confirm';
import { IconButton } from '../icon-button';
import { ListRow } from '../list-row';
import { EmailSheets } from './email-sheets';

/** The user's verified address, or the way to add one. */
export function EmailCard(): ReactElement {
  const { t } = useTranslation();
  const { email } = useUser();
  const [adding, setAdding] = useState(false);
  const removal = useRemoveEmail({ onSuccess: updateUser });

  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('notices.email.removeTitle', { email }),
      message: t('notices.email.removeMessage'),
      confirmLabel: t('notices.email.remove'),
      danger: true,
    });
    if (agreed) removal.mutate();
  };

  return (
    <>
      <RowsCard>
        {email ? (
          <ListRow
            icon="mail-outline"
            tone="green"
            title={email}
            subtitle={t('notices.email.address')}
            action={
              <IconButton
                icon="trash-outline"
                tone="muted"
                label={t('notices.email.remove')}
                loading={removal.isPending}
                onPress={remove}
              />
            }
          />
        ) : (
          <ListRow
            icon="mail-outline"
            tone="primary"
            title={t('notices.email.add')}
            subtitle={t('notices.email.addHint')}
            onPress={() => setAdding(true)}
          />
        )}
      </RowsCard>
      {adding && <EmailSheets onClose={() => setAdding(false)} />}
    </>
  );
}
