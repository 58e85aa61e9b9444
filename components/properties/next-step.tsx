import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSetUp } from '@/api/schedules';
import type { Property } from '@/contract/properties/shapes';

import { dotted } from '../cleanings/words';
import { ListRow } from '../list-row';
import { STEPS, stepsLeft } from '../schedules/set-up-card';
import { size, space, themed } from '../theme';

/** Carries a first set-up on from the property, where the wizard and a new calendar both end. */
export function NextStep({ property }: { property: Property }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: propertyId, organisationId, role, kind } = property;
  const setUp = useSetUp({ params: { organisationId } }, { enabled: role === 'owner' }).data;
  const [step] = setUp?.property?.id === propertyId ? stepsLeft(setUp) : [];
  if (!step) return null;

  function action(): { title: string; onPress: () => void } {
    if (step === 'cleaner')
      return {
        title: t('schedules.setUp.invite'),
        onPress: () => navigation.navigate('Invite', { propertyId }),
      };
    return kind === 'rental'
      ? { title: t('calendars.add'), onPress: () => navigation.navigate('AddCalendar', { propertyId }) }
      : {
          title: t('series.setUp'),
          onPress: () => navigation.navigate('NewCleaning', { propertyId, recurring: true }),
        };
  }
  const progress = t('common.stepOf', { step: STEPS.indexOf(step) + 1, total: STEPS.length });

  return (
    <View style={styles.band}>
      <View style={styles.column}>
        <ListRow
          icon="arrow-forward"
          tone="primary"
          subtitle={dotted(progress, t(`schedules.setUp.${step}.title`))}
          {...action()}
        />
      </View>
    </View>
  );
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    band: {
      alignItems: 'center',
      backgroundColor: color.surface,
      borderBottomWidth: 2,
      borderColor: color.primary,
    },
    column: { width: '100%', maxWidth: size.column, paddingHorizontal: space.lg },
  }),
);
