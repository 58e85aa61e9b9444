import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCleaning } from '@/api/cleanings';
import { ActionMenu } from '@/components/action-menu';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { CleanerSection } from '@/components/cleanings/cleaner-section';
import { CleaningStrip } from '@/components/cleanings/cleaning-strip';
import { DecisionButtons } from '@/components/cleanings/decision-buttons';
import { DetailsSection } from '@/components/cleanings/details-section';
import { ExtraTasksSection } from '@/components/cleanings/extra-tasks-section';
import { HistorySection } from '@/components/cleanings/history-section';
import { MarginNote } from '@/components/cleanings/time-notes';
import { useCleaningActions } from '@/components/cleanings/use-cleaning-actions';
import { WhenSection } from '@/components/cleanings/when-section';
import { JobProgress } from '@/components/job-runs/job-progress';
import { QueryState } from '@/components/query-state';
import { ReportSummary } from '@/components/reports/report-summary';
import { Screen } from '@/components/screen';
import { SeriesSection } from '@/components/series/series-section';
import { allows } from '@/contract/cleanings/commands';
import type { CleaningDetail } from '@/contract/cleanings/shapes';
import { slotInQuestion } from '@/contract/cleanings/timing';

import type { ScreenProps } from '../navigation/routes';

export function CleaningDetailScreen({ route }: ScreenProps<'Cleaning'>): ReactElement {
  const { t } = useTranslation();
  const query = useCleaning({ params: { cleaningId: route.params.cleaningId } });
  if (query.data) return <Detail cleaning={query.data} onRefresh={query.refetch} />;
  return (
    <Screen title={t('shell.titles.cleaning')} layout="fill">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

interface DetailProps {
  cleaning: CleaningDetail;
  onRefresh: () => unknown;
}

function Detail({ cleaning, onRefresh }: DetailProps): ReactElement {
  const { t } = useTranslation();
  const { actions, sheet } = useCleaningActions(cleaning);
  const { assign, takeOver, unassign, move, edit, cancel } = actions;
  const { property, cancelReason } = cleaning;

  function nextAction(): ReactNode {
    if (allows(cleaning, 'approve')) return <DecisionButtons cleaning={cleaning} />;
    if (!cleaning.cleaner && assign && takeOver) {
      return (
        <>
          <Button {...assign} />
          <Button {...takeOver} variant="link" icon={undefined} />
        </>
      );
    }
    const ownOffer = cleaning.cleaner?.id === cleaning.readerId && takeOver;
    const next = actions.openReport || actions.openJob || actions.restore || ownOffer;
    return next ? <Button {...next} /> : move && <Button {...move} variant="secondary" />;
  }

  return (
    <Screen
      title={t('shell.titles.cleaning')}
      layout="sections"
      action={<ActionMenu title={property.name} actions={[move, edit, takeOver, unassign, cancel]} />}
      strip={<CleaningStrip cleaning={cleaning} reader="organiser" />}
      footer={nextAction()}
      onRefresh={onRefresh}
    >
      <WhenSection cleaning={cleaning} subtitle={property.clientName}>
        {move && (
          <MarginNote cleaning={cleaning} slot={slotInQuestion(cleaning)} onlyIfLate={!cleaning.cleaner} />
        )}
        {cancelReason && <Callout>{t(`cleanings.cancelled.${cancelReason}`)}</Callout>}
      </WhenSection>
      <CleanerSection cleaning={cleaning} change={assign} />
      <JobProgress cleaningId={cleaning.id} />
      {cleaning.status === 'done' && <ReportSummary cleaningId={cleaning.id} />}
      <DetailsSection cleaning={cleaning} edit={edit} />
      <ExtraTasksSection cleaning={cleaning} />
      <SeriesSection cleaning={cleaning} />
      <HistorySection cleaning={cleaning} />
      {sheet}
    </Screen>
  );
}
