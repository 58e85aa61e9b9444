import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAcceptOffers } from '@/api/cleanings';
import type { CleaningSummary } from '@/contract/cleanings/shapes';

import { AcceptAllButton } from '../cleanings/accept-all-button';
import { Section } from '../section';

interface OffersHeadingProps {
  offers: CleaningSummary[];
  clash: boolean;
}

export function OffersHeading({ offers, clash }: OffersHeadingProps): ReactElement {
  const { t } = useTranslation();
  const accept = useAcceptOffers();
  const acceptAll = offers.length > 1 && (
    <AcceptAllButton
      variant="link"
      offers={offers}
      clash={clash}
      onAccept={(body) => accept.mutateAsync({ body })}
    />
  );
  return <Section plain title={t('schedules.today.waiting')} action={acceptAll} />;
}
