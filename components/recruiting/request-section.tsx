import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseRecruitRequest } from '@/api/recruiting';
import type { RecruitRequest } from '@/contract/recruiting/shapes';
import { dotted } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';

import { Button } from '../button';
import { Callout } from '../callout';
import { confirm } from '../confirm';
import { Text } from '../text';
import { CleanerCard } from './cleaner-card';
import { useKilometres } from './distances';
import { ReplyActions } from './reply-actions';

/** An open request with those who are interested, or the cleaner who filled it while they are in the team. */
export function RequestSection({ request }: { request: RecruitRequest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const kilometres = useKilometres();
  const navigation = useNavigation();
  const closing = useCloseRecruitRequest();
  const open = request.status === 'open';
  const replies = request.replies.filter(({ cleaner }) => open || cleaner.membershipId);

  async function close(): Promise<void> {
    const meant = await confirm({
      title: t('recruiting.request.closeTitle'),
      message: t('recruiting.request.closeMessage'),
      confirmLabel: t('recruiting.request.close'),
      danger: true,
    });
    if (meant) closing.mutate({ params: { requestId: request.id } });
  }

  return (
    <>
      {open && (
        <Callout
          tone="primary"
          icon="megaphone-outline"
          title={t('recruiting.request.open')}
          action={
            <Button
              variant="link"
              label={t('recruiting.request.close')}
              loading={closing.isPending}
              onPress={close}
            />
          }
        >
          {dotted(
            format.dayMonth(request.createdAt),
            t('recruiting.request.to', { distance: kilometres(request.radiusKm) }),
          )}
        </Callout>
      )}
      {open && replies.length === 0 && (
        <Text variant="small" tone="muted" center>
          {t('recruiting.request.noReplies')}
        </Text>
      )}
      {replies.map((reply) => (
        <CleanerCard
          key={reply.threadId}
          cleaner={reply.cleaner}
          onOpenChat={() => navigation.navigate('Thread', { threadId: reply.threadId })}
          footer={<ReplyActions reply={reply} />}
        />
      ))}
    </>
  );
}
