import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAcceptLinkedOffers, useAnswerLinkedOffer, useLinkedOffer, useOfferLink } from '@/api/delivery';
import { AcceptAllButton } from '@/components/cleanings/accept-all-button';
import { JobCard } from '@/components/cleanings/job-card';
import { OfferPage } from '@/components/cleanings/offer-page';
import { QuickAnswer } from '@/components/cleanings/quick-answer';
import type { OnAnswer } from '@/components/cleanings/use-answer';
import { EmptyState } from '@/components/empty-state';
import { List } from '@/components/list';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useHardwareBack } from '@/components/use-hardware-back';
import type { CleaningSummary } from '@/contract/cleanings/shapes';
import { clashingIds } from '@/contract/schedules/clashes';
import { showLanguage } from '@/store/language';
import { useSession } from '@/store/session';

import type { ScreenProps } from '../navigation/routes';

/** What the link in an offer's message opens, with or without a session. */
export function OfferLinkScreen({ route, navigation }: ScreenProps<'OfferLink'>): ReactElement {
  const { t } = useTranslation();
  const { token } = route.params;
  const signedOut = useSession(({ user }) => !user);
  const link = useOfferLink({ params: { token } });
  const [openedId, setOpenedId] = useState<string>();
  // An answer ends its offer's part in the link, so the offer leaves the screen without being read again.
  const [answeredIds, setAnsweredIds] = useState<string[]>([]);
  const answer = useAnswerLinkedOffer({
    onSuccess: (_, { params }) => setAnsweredIds((ids) => [...ids, params.cleaningId]),
  });
  const acceptAll = useAcceptLinkedOffers();

  const language = link.data?.language;
  useEffect(() => {
    if (signedOut && language) void showLanguage(language);
  }, [signedOut, language]);

  const offers = link.data?.offers.filter(({ id }) => !answeredIds.includes(id)) ?? [];
  const opened = offers.length === 1 ? offers[0] : offers.find(({ id }) => id === openedId);
  const backToList = opened && offers.length > 1 ? () => setOpenedId(undefined) : undefined;
  useHardwareBack(backToList);

  const answerTo =
    ({ id: cleaningId }: CleaningSummary): OnAnswer =>
    (body) =>
      answer.mutateAsync({ params: { token, cleaningId }, body });

  const content = (): ReactElement => {
    if (opened)
      return <OneOffer key={opened.id} token={token} cleaningId={opened.id} onAnswer={answerTo(opened)} />;
    if (offers.length === 0)
      return (
        <NothingLeft
          answered={answer.isSuccess || acceptAll.data?.skipped === 0}
          onLeave={() => navigation.popToTop()}
        />
      );
    const clashing = clashingIds(offers);
    return (
      <Page
        layout="fill"
        footer={
          <AcceptAllButton
            offers={offers}
            clash={clashing.size > 0}
            onAccept={(body) => acceptAll.mutateAsync({ params: { token }, body })}
          />
        }
      >
        <List
          items={offers}
          keyOf={({ id }) => id}
          onRefresh={link.refetch}
          renderItem={(job) => (
            <JobCard
              showDay
              clash={clashing.has(job.id)}
              job={job}
              onPress={() => setOpenedId(job.id)}
              footer={<QuickAnswer job={job} onAnswer={answerTo(job)} />}
            />
          )}
        />
      </Page>
    );
  };

  return (
    <Screen
      layout="fill"
      title={t(opened ? 'shell.titles.jobOffer' : 'shell.titles.offerLink')}
      subtitle="Stayswept"
      onBack={backToList ?? (signedOut ? null : undefined)}
    >
      <QueryState query={link}>{content}</QueryState>
    </Screen>
  );
}

interface OneOfferProps {
  token: string;
  cleaningId: string;
  onAnswer: OnAnswer;
}

function OneOffer({ onAnswer, ...params }: OneOfferProps): ReactElement {
  return (
    <QueryState query={useLinkedOffer({ params })}>
      {(offer) => <OfferPage offer={offer} onAnswer={onAnswer} />}
    </QueryState>
  );
}

function NothingLeft({ answered, onLeave }: { answered: boolean; onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  const state = answered ? 'answered' : 'ended';
  return (
    <Page>
      <EmptyState
        picture={answered ? 'done' : 'inbox'}
        title={t(`delivery.link.${state}Title`)}
        message={t(`delivery.link.${state}Message`)}
        action={{ label: t('delivery.link.openApp'), onPress: onLeave }}
      />
    </Page>
  );
}
