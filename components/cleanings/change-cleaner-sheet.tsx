import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAssignCleanings, useCandidates, useChangeCleaner } from '@/api/cleanings';
import type { Candidate, CleaningSummary } from '@/contract/cleanings/shapes';
import { clashingIds } from '@/contract/schedules/clashes';
import { matchesSearch } from '@/utils/matches-search';

import { Callout } from '../callout';
import { Stack } from '../layout';
import { ListRow } from '../list-row';
import { QueryState } from '../query-state';
import { SearchField, WORTH_SEARCHING } from '../search-field';
import { Sheet } from '../sheet';
import { type Saving, SubmitButton } from '../submit-button';
import { toast } from '../toast';
import { CandidateRow } from './candidate-row';

interface ChangeCleanerSheetProps {
  /** One, or several of one organisation. */
  cleanings: readonly CleaningSummary[];
  onClose: () => void;
  onAssigned?: () => void;
}

interface Assignment extends Saving {
  assign: (candidate: Candidate) => void;
}

function useAssignment(
  { cleanings, onClose, onAssigned }: ChangeCleanerSheetProps,
  chosen?: Candidate,
): Assignment {
  const { t } = useTranslation();
  const finish = (skipped: number): void => {
    onClose();
    onAssigned?.();
    if (skipped > 0) toast(t('cleanings.assign.skipped', { count: skipped }), { error: true });
    else
      toast(
        chosen?.isReader
          ? t('cleanings.assign.taken')
          : t('cleanings.history.offered', { name: chosen?.name }),
      );
  };
  const one = useChangeCleaner({ inline: true, onSuccess: () => finish(0) });
  const many = useAssignCleanings({ inline: true, onSuccess: ({ skipped }) => finish(skipped) });
  const only = cleanings.length === 1 ? cleanings[0] : undefined;
  const { isPending, error } = only ? one : many;
  const assign = ({ id: cleanerId }: Candidate): void =>
    only
      ? one.mutate({ params: { cleaningId: only.id }, body: { cleanerId } })
      : many.mutate({ body: { cleanerId, cleaningIds: cleanings.map(({ id }) => id) } });
  return { assign, isPending, error };
}

export function ChangeCleanerSheet(props: ChangeCleanerSheetProps): ReactElement {
  const { cleanings, onClose } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Candidate>();
  const query = useCandidates({ body: { cleaningIds: cleanings.map(({ id }) => id) } });
  const { assign, ...saving } = useAssignment(props, chosen);
  const only = cleanings.length === 1 ? cleanings[0] : undefined;
  const timeZone = cleanings[0]?.property.timeZone;

  const leaveFor = (go: () => void) => (): void => {
    onClose();
    go();
  };

  return (
    <Sheet
      title={t(only?.cleaner ? 'cleanings.changeCleaner' : 'cleanings.chooseCleaner')}
      subtitle={only?.property.name ?? t('schedules.cleanings', { count: cleanings.length })}
      onClose={onClose}
      header={
        (query.data?.length ?? 0) >= WORTH_SEARCHING && <SearchField value={search} onChange={setSearch} />
      }
      footer={
        <SubmitButton
          label={t(chosen?.isReader ? 'cleanings.myself' : 'cleanings.assign.send')}
          disabled={!chosen}
          saving={saving}
          onPress={() => chosen && assign(chosen)}
        />
      }
    >
      {clashingIds(cleanings).size > 0 && (
        <Callout tone="amber" icon="warning">
          {t('schedules.today.clashTitle')}
        </Callout>
      )}
      <QueryState query={query}>
        {(candidates) => (
          <Stack gap="none">
            {candidates
              .filter(({ id, name }) => id !== only?.cleaner?.id && matchesSearch(search, name))
              .map((candidate) => (
                <CandidateRow
                  key={candidate.id}
                  candidate={candidate}
                  timeZone={timeZone}
                  chosen={candidate.id === chosen?.id}
                  onChoose={() => setChosen(candidate)}
                />
              ))}
            <ListRow
              icon="person-add-outline"
              title={t('teams.invite.cleaner.title')}
              onPress={leaveFor(() =>
                navigation.navigate('Invite', only && { propertyId: only.property.id }),
              )}
            />
            {only && (
              <ListRow
                icon="map-outline"
                title={t('cleanings.assign.recruit')}
                onPress={leaveFor(() => navigation.navigate('Recruit', { propertyId: only.property.id }))}
              />
            )}
          </Stack>
        )}
      </QueryState>
    </Sheet>
  );
}
