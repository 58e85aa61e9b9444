import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../empty-state';
import { Page } from '../page';
import { RefusedWork } from './refused-work';
import { SendingLine } from './sending-state';

/** In place of a job that has gone to another, or whose team the reader has left. */
export function LostJob({ cleaningId }: { cleaningId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page>
      <RefusedWork cleaningId={cleaningId} />
      <EmptyState
        picture="key"
        title={t('cleanings.offer.goneTitle')}
        message={t('jobRuns.late.lost')}
        action={{
          label: t('cleanings.offer.backToJobs'),
          onPress: () => navigation.navigate('Home', undefined, { pop: true }),
        }}
      >
        <SendingLine cleaningId={cleaningId} />
      </EmptyState>
    </Page>
  );
}
