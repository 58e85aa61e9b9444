import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CleaningSummary } from '@/contract/cleanings/shapes';

import { Button } from '../button';
import { Columns } from '../layout';
import { AcceptButton } from './accept-button';
import { ProposeSheet } from './propose-sheet';
import type { OnAnswer } from './use-answer';

interface QuickAnswerProps {
  job: CleaningSummary;
  onAnswer: OnAnswer;
  /** In place of the plain sheet, one that also knows the cleaner's diary. */
  Sheet?: typeof ProposeSheet;
}

/** The two buttons at the foot of an offer's card. */
export function QuickAnswer({ Sheet = ProposeSheet, ...offer }: QuickAnswerProps): ReactElement {
  const { t } = useTranslation();
  const [proposing, setProposing] = useState(false);
  return (
    <>
      <Columns>
        <Button
          compact
          variant="secondary"
          label={t('cleanings.offer.otherDate')}
          onPress={() => setProposing(true)}
        />
        <AcceptButton compact {...offer} />
      </Columns>
      {proposing && <Sheet {...offer} onClose={() => setProposing(false)} />}
    </>
  );
}
