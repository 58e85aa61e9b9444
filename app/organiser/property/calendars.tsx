import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalendars, useSyncProperty } from '@/api/calendars';
import { Button } from '@/components/button';
import { MonthCard } from '@/components/calendars/month-card';
import { QuestionCard } from '@/components/calendars/question-card';
import { SourceCard } from '@/components/calendars/source-card';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { useNextStep } from '@/components/properties/use-next-step';
import { QueryState } from '@/components/query-state';
import { PropertySeries } from '@/components/series/property-series';

import type { PropertyTabProps } from '../../navigation/property-tabs';

export function PropertyCalendarsScreen({ propertyId, navigation }: PropertyTabProps): ReactNode {
  const { t } = useTranslation();
  const input = { params: { propertyId } };
  const query = useCalendars(input);
  const sync = useSyncProperty();
  const nextStep = useNextStep(propertyId);
  const add = {
    label: t('calendars.add'),
    icon: 'add',
    onPress: () => navigation.navigate('AddCalendar', { propertyId }),
  } as const;

  return (
    <QueryState query={query}>
      {({ calendars, questions, today, canEdit }) =>
        calendars.length === 0 ? (
          <Page>
            <EmptyState
              picture="calendar"
              title={t('calendars.empty.title')}
              message={t(canEdit ? 'calendars.empty.message' : 'calendars.empty.forManagers')}
              action={canEdit ? add : undefined}
            >
              <PropertySeries propertyId={propertyId} />
            </EmptyState>
          </Page>
        ) : (
          <Page footer={nextStep} onRefresh={() => sync.mutateAsync(input)}>
            {questions.map((question) => (
              <QuestionCard key={question.id} question={question} />
            ))}
            <MonthCard propertyId={propertyId} calendars={calendars} today={today} />
            {calendars.map((calendar) => (
              <SourceCard key={calendar.id} calendar={calendar} canEdit={canEdit} />
            ))}
            {canEdit && <Button {...add} />}
            <PropertySeries propertyId={propertyId} />
          </Page>
        )
      }
    </QueryState>
  );
}
