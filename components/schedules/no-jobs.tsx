import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../button';
import { EmptyState } from '../empty-state';

/** For a cleaner with no work ahead: the two ways to get some. */
export function NoJobs({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const findJobs = (): void => navigation.navigate('Home', { screen: 'FindJobs' });
  return (
    <EmptyState
      picture="schedule"
      title={title}
      message={t('schedules.mine.howJobsCome')}
      action={{ icon: 'search', label: t('schedules.mine.findJobs'), onPress: findJobs }}
    >
      <Button
        variant="link"
        label={t('schedules.mine.addClient')}
        onPress={() => navigation.navigate('AddProperty', { ownClient: true })}
      />
    </EmptyState>
  );
}
