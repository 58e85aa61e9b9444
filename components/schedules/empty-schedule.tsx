import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayCounts } from '@/contract/schedules/shapes';
import { useFormat } from '@/utils/use-format';

import { Button } from '../button';
import { EmptyState } from '../empty-state';
import type { Period } from './use-period';

interface EmptyScheduleProps {
  period: Period;
  counts: DayCounts | undefined;
  /** Given while a filter is set. */
  onClearFilters: (() => void) | undefined;
}

/** A day or a week with nothing on it points to the next cleaning. */
export function EmptySchedule({ period, counts, onClearFilters }: EmptyScheduleProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const nextDay = counts?.days.find(({ day }) => day > period.day)?.day ?? counts?.nextDay;
  const nothingAhead = !nextDay && !onClearFilters;
  const advice = nothingAhead ? t('schedules.empty.none') : undefined;

  return (
    <EmptyState
      picture={onClearFilters ? 'search' : 'schedule'}
      title={t(`schedules.empty.${onClearFilters ? 'filtered' : period.span}`)}
      message={nextDay ? t('schedules.empty.next', { day: format.longDay(nextDay) }) : advice}
    >
      {nextDay && (
        <Button
          variant="tinted"
          icon="arrow-forward"
          label={t('schedules.empty.showNext')}
          onPress={() => period.goTo(nextDay)}
        />
      )}
      {nothingAhead && (
        <Button
          variant="tinted"
          icon="add"
          label={t('series.form.addOnce')}
          onPress={() => navigation.navigate('NewCleaning', { day: period.day })}
        />
      )}
      {onClearFilters && (
        <Button variant="link" label={t('schedules.filters.clear')} onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}
