import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnswerOffer, useJobOffer, useMarkOfferSeen } from '@/api/cleanings';
import { isRefusal } from '@/api/errors';
import { ActionMenu } from '@/components/action-menu';
import { Button } from '@/components/button';
import { useMessageAction } from '@/components/chat/use-message-action';
import { OfferPage } from '@/components/cleanings/offer-page';
import { EmptyState } from '@/components/empty-state';
import { QueryState } from '@/components/query-state';
import { useFromHome } from '@/components/recruiting/distances';
import { Screen } from '@/components/screen';
import { allows } from '@/contract/cleanings/commands';

import type { ScreenProps } from '../navigation/routes';

export function JobOfferScreen({ route, navigation }: ScreenProps<'JobOffer'>): ReactElement {
  const { t } = useTranslation();
  const { cleaningId } = route.params;
  const params = { cleaningId };
  const query = useJobOffer({ params });
  const answer = useAnswerOffer({ inline: true });
  const { mutate: markSeen } = useMarkOfferSeen({ inline: true });
  const fromHome = useFromHome(query.data?.property.id);
  const message = useMessageAction(query.data);
  const unseen = useIsFocused() && query.data && allows(query.data, 'see') && !query.data.seen;

  useEffect(() => {
    if (unseen) markSeen({ params: { cleaningId } });
  }, [unseen, cleaningId, markSeen]);

  const manage = query.data?.ownClient && {
    icon: 'create-outline' as const,
    label: t('cleanings.offer.manage'),
    onPress: () => navigation.navigate('Cleaning', params),
  };
  const openJob = (
    <Button
      icon="arrow-forward"
      label={t('cleanings.openJob')}
      onPress={() => navigation.navigate('JobRun', params)}
    />
  );

  return (
    <Screen
      title={t('shell.titles.jobOffer')}
      layout="fill"
      action={<ActionMenu title={query.data?.property.name ?? ''} actions={[message, manage]} />}
    >
      {isRefusal(query.error, 'cleanings.notYours') ? (
        <EmptyState
          picture="schedule"
          title={t('cleanings.offer.goneTitle')}
          message={t('cleanings.offer.goneMessage')}
          action={{ label: t('cleanings.offer.backToJobs'), onPress: () => navigation.popTo('Home') }}
        />
      ) : (
        <QueryState query={query}>
          {(offer) => (
            <OfferPage
              offer={offer}
              fromHome={fromHome}
              onAnswer={(body) => answer.mutateAsync({ params, body })}
              onRefresh={query.refetch}
              next={(allows(offer, 'checkIn') || offer.checkInAt !== null) && openJob}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
