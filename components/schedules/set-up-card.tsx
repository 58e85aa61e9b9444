import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetPropertyCleaners } from '@/api/properties';
import type { SetUp } from '@/contract/schedules/shapes';

import { Button } from '../button';
import { Callout } from '../callout';
import { Card } from '../card';
import { IconTile } from '../icon-tile';
import { Illustration } from '../illustrations/illustration';
import { PICTURES } from '../illustrations/pictures';
import { Row, Stack } from '../layout';
import { ProgressBar } from '../progress-bar';
import { Text } from '../text';
import { type Step, STEPS, stepsLeft } from './set-up-steps';
import { type FirstProperty, useSetUpActions } from './use-set-up-actions';

const ICONS = { property: 'home-outline', cleanings: 'calendar-outline', cleaner: 'person-outline' } as const;

interface SetUpCardProps {
  setUp: SetUp;
  organisationId: string;
  membershipId: string;
}

/** Leads a new owner through a property, its cleanings and its cleaner. */
export function SetUpCard({ setUp, ...owner }: SetUpCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { property } = setUp;
  const left = stepsLeft(setUp);
  const [next] = left;
  const done = STEPS.length - left.length;
  const progress = t('schedules.setUp.progress', { done, total: STEPS.length });
  const actions = {
    property: (
      <Button
        icon="add"
        label={t('shell.titles.addProperty')}
        onPress={() => navigation.navigate('AddProperty')}
      />
    ),
    cleanings: property && <CleaningsActions {...property} {...owner} />,
    cleaner: property && <CleanerActions {...property} {...owner} />,
  };

  return (
    <Card>
      <Stack gap="lg">
        {!property && (
          <Stack align="center">
            <Illustration drawing={PICTURES.properties} width={176} />
          </Stack>
        )}
        <Stack gap="sm">
          <Text variant="cardTitle" role="heading">
            {t('schedules.setUp.title')}
          </Text>
          <ProgressBar value={done} max={STEPS.length} label={progress} />
          <Text variant="caption" tone="muted">
            {progress}
          </Text>
        </Stack>
        {STEPS.map((step) => (
          <Fragment key={step}>
            <StepRow step={step} done={!left.includes(step)} isNext={step === next} />
            {step === next && actions[step]}
          </Fragment>
        ))}
        {property && !property.positionExact && <PositionPrompt {...property} />}
      </Stack>
    </Card>
  );
}

function StepRow({ step, done, isNext }: { step: Step; done: boolean; isNext: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md" align={isNext ? 'flex-start' : 'center'}>
      {done ? (
        <IconTile icon="checkmark" tone="green" />
      ) : (
        <IconTile icon={ICONS[step]} tone={isNext ? 'primary' : 'neutral'} />
      )}
      <Stack gap="none" grow>
        <Text variant="lead" weight={isNext ? 'semibold' : 'regular'} tone={isNext ? 'text' : 'muted'}>
          {t(`schedules.setUp.${step}.title`)}
        </Text>
        {isNext && (
          <Text variant="small" tone="muted">
            {t(`schedules.setUp.${step}.hint`)}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

function CleaningsActions(property: FirstProperty): ReactElement {
  const { cleanings, otherCleanings } = useSetUpActions(property);
  return (
    <Stack gap="xs">
      <Button icon="add" {...cleanings} />
      <Button variant="link" {...otherCleanings} />
    </Stack>
  );
}

function CleanerActions(property: FirstProperty): ReactElement {
  const { t } = useTranslation();
  const { cleaner } = useSetUpActions(property);
  const { id: propertyId, membershipId } = property;
  const setCleaners = useSetPropertyCleaners();
  return (
    <Stack gap="xs">
      <Button icon="person-add-outline" {...cleaner} />
      <Button
        variant="link"
        label={t('properties.team.myself')}
        loading={setCleaners.isPending}
        onPress={() =>
          setCleaners.mutate({
            params: { propertyId },
            body: { defaultCleanerId: membershipId },
          })
        }
      />
    </Stack>
  );
}

function PositionPrompt({ id: propertyId, name }: { id: string; name: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (): void => navigation.navigate('PropertyAddress', { propertyId });
  return (
    <Callout
      tone="primary"
      icon="location-outline"
      action={<Button variant="link" label={t('schedules.setUp.setPosition')} onPress={open} />}
    >
      {t('schedules.setUp.position', { name })}
    </Callout>
  );
}
