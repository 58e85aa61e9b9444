import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { useAnswerOffer, useJobOffer } from '@/api/cleanings';
import { allows } from '@/contract/cleanings/commands';
import type { CleaningSummary } from '@/contract/cleanings/shapes';

import { useFromHome } from '../recruiting/distances';
import { JobCard } from './job-card';
import { ProposeSheet } from './propose-sheet';
import { QuickAnswer } from './quick-answer';

function ProposeWithDiary(props: ComponentProps<typeof ProposeSheet>): ReactElement {
  const { data } = useJobOffer({ params: { cleaningId: props.job.id } });
  return <ProposeSheet {...props} diary={data} />;
}

interface OfferCardProps {
  job: CleaningSummary;
  clash?: boolean;
  showDay?: boolean;
}

/** An offer in a signed-in cleaner's list, answered right there. */
export function OfferCard({ job, clash, showDay = true }: OfferCardProps): ReactElement {
  const navigation = useNavigation();
  const { mutateAsync } = useAnswerOffer({ inline: true });
  const fromHome = useFromHome(job.property.id);
  const params = { cleaningId: job.id };
  const laterClashes = useJobOffer(job.seriesOffer ? { params } : undefined).data?.laterClashes ?? [];
  return (
    <JobCard
      job={job}
      clash={clash || laterClashes.length > 0}
      fromHome={fromHome}
      showDay={showDay}
      onPress={() => navigation.navigate('JobOffer', params)}
      footer={
        allows(job, 'accept') && (
          <QuickAnswer
            job={job}
            onAnswer={(body) => mutateAsync({ params, body })}
            Sheet={ProposeWithDiary}
          />
        )
      }
    />
  );
}
