import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { allows } from '@/contract/cleanings/commands';
import type { JobOffer } from '@/contract/cleanings/shapes';
import { slotInQuestion } from '@/contract/cleanings/timing';
import { useFormat } from '@/utils/use-format';

import { Callout } from '../callout';
import { InfoRow } from '../info-row';
import { Page } from '../page';
import { Section } from '../section';
import { useRecurrenceText } from '../series/use-recurrence-text';
import { ChecklistPreview } from './checklist-preview';
import { CleaningStrip } from './cleaning-strip';
import { GuestRows } from './guest-rows';
import { NoteRows } from './note-rows';
import { OfferActions } from './offer-actions';
import { DiaryNote, MarginNote } from './time-notes';
import type { OnAnswer } from './use-answer';
import { WhenSection } from './when-section';
import { addressOf, sizeOf } from './words';

interface OfferPageProps {
  offer: JobOffer;
  onAnswer: OnAnswer;
  onRefresh?: () => unknown;
  /** The button that leads on to the work itself. */
  next?: ReactNode;
  /** "12 km from home". */
  fromHome?: string;
}

/** A job as its cleaner weighs and answers it. It needs no session, so the link in a message shows it too. */
export function OfferPage({ offer, onAnswer, onRefresh, next, fromHome }: OfferPageProps): ReactElement {
  const { t } = useTranslation();
  const open = allows(offer, 'decline');
  const answersToNobody = offer.ownClient && offer.status === 'accepted';
  return (
    <Page
      layout="sections"
      strip={<CleaningStrip cleaning={offer} reader="cleaner" />}
      footer={open && !answersToNobody ? <OfferActions job={offer} onAnswer={onAnswer} next={next} /> : next}
      onRefresh={onRefresh}
    >
      <WhenSection
        cleaning={offer}
        subtitle={
          offer.ownClient
            ? t('cleanings.ownClient')
            : t('cleanings.offer.from', { name: offer.organisation.name })
        }
      >
        {open && <OfferNotes offer={offer} />}
      </WhenSection>
      <OfferFacts offer={offer} fromHome={fromHome} />
    </Page>
  );
}

function OfferNotes({ offer }: { offer: JobOffer }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const recurrenceText = useRecurrenceText();
  const { rejection, proposalNote, recurrence, laterClashes } = offer;
  const slot = slotInQuestion(offer);
  return (
    <>
      {rejection && (
        <Callout
          tone="amber"
          icon="close-circle-outline"
          title={t('cleanings.offer.rejected', {
            when: format.dayTime(rejection.start, offer.property.timeZone),
          })}
        >
          {rejection.note
            ? t('cleanings.quoted', { words: rejection.note })
            : t('cleanings.offer.firstTimeStands')}
        </Callout>
      )}
      {proposalNote ? <Callout>{t('cleanings.quoted', { words: proposalNote })}</Callout> : null}
      {recurrence && offer.seriesOffer && offer.status === 'pending' && (
        <Callout tone="primary" icon="repeat" title={recurrenceText.full(recurrence)}>
          {t('cleanings.offer.wholeSeries')}
        </Callout>
      )}
      <MarginNote cleaning={offer} slot={slot} onlyIfLate />
      <DiaryNote
        cleaning={offer}
        slot={slot}
        diary={offer}
        onlyIfBusy={offer.status !== 'pending' || laterClashes.length > 0}
      />
      {laterClashes.length > 0 && (
        <Callout role="alert" tone="amber" icon="warning" title={t('cleanings.offer.laterClashes')}>
          {format.list(laterClashes.map((day) => format.dayMonth(day)))}
        </Callout>
      )}
    </>
  );
}

function OfferFacts({ offer, fromHome }: Pick<OfferPageProps, 'offer' | 'fromHome'>): ReactElement {
  const { t } = useTranslation();
  const size = sizeOf(t, offer.property.kind, offer);
  return (
    <Section>
      <InfoRow
        icon="location-outline"
        caption={fromHome ?? t('cleanings.address')}
        value={addressOf(offer)}
      />
      {size ? <InfoRow icon="bed-outline" caption={t('cleanings.offer.size')} value={size} /> : null}
      <GuestRows cleaning={offer} />
      <ChecklistPreview offer={offer} />
      <NoteRows note={offer.note} cleanerNotes={offer.cleanerNotes} />
    </Section>
  );
}
