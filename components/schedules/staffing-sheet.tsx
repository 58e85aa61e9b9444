import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CleaningSummary } from '@/contract/cleanings/shapes';

import { ChoiceCard } from '../choice-card';
import { ChangeCleanerSheet } from '../cleanings/change-cleaner-sheet';
import { Sheet } from '../sheet';

interface StaffingSheetProps {
  cleaning: CleaningSummary;
  onClose: () => void;
}

/** Finds a cleaning its cleaner. For a date of a series, it first asks how many dates are meant. */
export function StaffingSheet({ cleaning, onClose }: StaffingSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [alone, setAlone] = useState(!cleaning.seriesOffer);
  if (alone) return <ChangeCleanerSheet cleanings={[cleaning]} onClose={onClose} />;

  const staffFollowing = (): void => {
    onClose();
    navigation.navigate('EditSeries', { cleaningId: cleaning.id });
  };
  return (
    <Sheet title={t('schedules.selection.assign')} subtitle={cleaning.property.name} onClose={onClose}>
      <ChoiceCard icon="repeat" title={t('series.following')} onPress={staffFollowing} />
      <ChoiceCard icon="today-outline" title={t('series.thisDate')} onPress={() => setAlone(true)} />
    </Sheet>
  );
}
