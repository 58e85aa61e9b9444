import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { allows } from '@/contract/cleanings/commands';
import type { JobOffer } from '@/contract/cleanings/shapes';

import { Button } from '../button';
import { Columns } from '../layout';
import { AcceptButton } from './accept-button';
import { ProposeSheet } from './propose-sheet';
import { RemarkSheet } from './remark-sheet';
import { type OnAnswer, useAnswer } from './use-answer';

interface AnswerProps {
  job: JobOffer;
  onAnswer: OnAnswer;
}

/** Every answer that a job's status allows. `next` stands beside them once the job is accepted. */
export function OfferActions({ job, onAnswer, next }: AnswerProps & { next?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'propose' | 'decline'>();
  const withdrawal = useAnswer(onAnswer);
  const sheetProps = { job, onAnswer, onClose: () => setSheet(undefined) };
  return (
    <>
      <Columns>
        <Button
          variant="secondary"
          label={t(job.proposedStart ? 'cleanings.offer.changeProposal' : 'cleanings.offer.propose')}
          onPress={() => setSheet('propose')}
        />
        {allows(job, 'accept') && <AcceptButton job={job} onAnswer={onAnswer} />}
        {allows(job, 'withdraw') && (
          <Button
            variant="tinted"
            label={t('cleanings.offer.withdraw')}
            loading={withdrawal.isPending}
            onPress={() => withdrawal.mutate({ answer: 'withdraw', version: job.version })}
          />
        )}
        {next}
      </Columns>
      <Button
        variant="link"
        label={t(job.status === 'accepted' ? 'cleanings.offer.cannotKeep' : 'cleanings.offer.cannotTake')}
        onPress={() => setSheet('decline')}
      />
      {sheet === 'propose' && <ProposeSheet {...sheetProps} diary={job} />}
      {sheet === 'decline' && <DeclineSheet {...sheetProps} />}
    </>
  );
}

function DeclineSheet({ job, onAnswer, onClose }: AnswerProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const answer = useAnswer(onAnswer, onClose);
  const wholeSeries = job.seriesOffer && job.status === 'pending';
  const action = job.status === 'accepted' ? 'handBack' : wholeSeries ? 'declineSeries' : 'decline';
  return (
    <RemarkSheet
      title={t(`cleanings.${action}.title`)}
      message={t('cleanings.decline.message', { organisation: job.organisation.name })}
      fieldLabel={t('cleanings.decline.reason')}
      confirmLabel={t(`cleanings.${action}.confirm`)}
      reasons={(['busy', 'away', 'unwell', 'far'] as const).map((reason) => t(`cleanings.decline.${reason}`))}
      sending={answer}
      onSend={(note) => answer.mutate({ answer: 'decline', note, version: job.version })}
      onClose={onClose}
    />
  );
}
