import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProperty } from '@/api/properties';
import { useSetUp } from '@/api/schedules';
import type { Property } from '@/contract/properties/shapes';
import { dotted } from '@/locales/common-words';

import { Button } from '../button';
import { STEPS, stepsLeft } from '../schedules/set-up-steps';
import { useSetUpActions } from '../schedules/use-set-up-actions';
import { Text } from '../text';

function NextStep({ property, step }: { property: Property; step: 'cleanings' | 'cleaner' }): ReactElement {
  const { t } = useTranslation();
  const progress = t('common.stepOf', { step: STEPS.indexOf(step) + 1, total: STEPS.length });
  return (
    <>
      <Text variant="small" tone="muted" center>
        {dotted(progress, t(`schedules.setUp.${step}.title`))}
      </Text>
      <Button icon="arrow-forward" {...useSetUpActions(property)[step]} />
    </>
  );
}

/** A footer that carries a first set-up on, for the tabs where the wizard and a new calendar end. */
export function useNextStep(propertyId: string): ReactElement | undefined {
  const property = useProperty(propertyId).data;
  const owned =
    property?.role === 'owner' ? { params: { organisationId: property.organisationId } } : undefined;
  const setUp = useSetUp(owned).data;
  const [step] = setUp?.property?.id === propertyId ? stepsLeft(setUp) : [];
  return property && step && step !== 'property' ? <NextStep property={property} step={step} /> : undefined;
}
