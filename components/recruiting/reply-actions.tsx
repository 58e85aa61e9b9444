import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProperty } from '@/api/properties';
import { useDeclineReply, useHireCleaner } from '@/api/recruiting';
import type { Reply } from '@/contract/recruiting/shapes';

import { Button } from '../button';
import { confirm } from '../confirm';
import { FormSheet } from '../form-sheet';
import { Columns } from '../layout';
import { SwitchRow } from '../switch-row';
import { Text } from '../text';
import { toast } from '../toast';

function HireSheet({ reply, onClose }: { reply: Reply; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { name } = reply.cleaner;
  const lacksDefault = useProperty(reply.propertyId).data?.defaultCleanerId === null;
  const [makeDefault = lacksDefault, setMakeDefault] = useState<boolean>();
  const hire = useHireCleaner({ onSuccess: () => toast(t('recruiting.reply.hired', { name })) });

  return (
    <FormSheet
      title={t('recruiting.reply.hireTitle', { name })}
      dirty={false}
      saving={hire}
      submitLabel={t('recruiting.reply.hire')}
      onSubmit={() =>
        hire.mutate({ params: { threadId: reply.threadId }, body: { makeDefault } }, { onSuccess: onClose })
      }
      onClose={onClose}
    >
      <Text tone="secondary">{t('recruiting.reply.hireMessage')}</Text>
      <SwitchRow
        label={t('recruiting.reply.makeDefault')}
        hint={t('recruiting.reply.makeDefaultHint')}
        value={makeDefault}
        onChange={setMakeDefault}
      />
    </FormSheet>
  );
}

/** An organiser's next step with somebody who replied: decide, and after hiring offer them work. */
export function ReplyActions({ reply }: { reply: Reply }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [hiring, setHiring] = useState(false);
  const declining = useDeclineReply();
  const { threadId, propertyId, status, cleaner } = reply;

  async function decline(): Promise<void> {
    const meant = await confirm({
      title: t('recruiting.reply.declineTitle', { name: cleaner.name }),
      message: t('recruiting.reply.declineMessage'),
      confirmLabel: t('recruiting.reply.decline'),
      danger: true,
    });
    if (meant) declining.mutate({ params: { threadId } });
  }

  if (status === 'hired') {
    return (
      <Button
        compact
        variant="tinted"
        icon="add"
        label={t('recruiting.reply.offer')}
        onPress={() =>
          navigation.navigate('NewCleaning', { propertyId, cleanerId: cleaner.membershipId ?? undefined })
        }
      />
    );
  }
  return (
    <>
      <Columns>
        <Button
          compact
          variant="secondary"
          label={t('recruiting.reply.decline')}
          loading={declining.isPending}
          onPress={decline}
        />
        <Button compact label={t('recruiting.reply.hire')} onPress={() => setHiring(true)} />
      </Columns>
      {hiring && <HireSheet reply={reply} onClose={() => setHiring(false)} />}
    </>
  );
}
