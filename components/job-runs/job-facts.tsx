import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useJobDistance } from '@/api/job-runs';
import type { Job } from '@/contract/job-runs/shapes';
import type { Position } from '@/contract/shapes';
import { locateIfAllowed } from '@/device/location';
import { mapLink } from '@/device/map-app';
import { useFormat } from '@/utils/use-format';

import type { MenuAction } from '../action-menu';
import { GuestRows } from '../cleanings/guest-rows';
import { NoteRows } from '../cleanings/note-rows';
import { addressOf } from '../cleanings/words';
import { IconButton } from '../icon-button';
import { InfoRow } from '../info-row';
import { Row, Stack } from '../layout';
import { toast } from '../toast';

function useMetresAway(cleaningId: string): number | undefined {
  const [position, setPosition] = useState<Position | null>(null);
  useEffect(() => void locateIfAllowed().then(setPosition), []);
  return useJobDistance(position ? { params: { cleaningId }, body: position } : undefined).data?.metres;
}

/** Where a job is, whom to call, who left and who comes, and the organiser's notes. */
export function JobFacts({ job, message }: { job: Job; message?: MenuAction }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const metres = useMetresAway(job.id);
  const { organiser, note, cleanerNotes } = job;
  const open = (link: string): Promise<unknown> =>
    Linking.openURL(link).catch(() => toast(t('jobRuns.facts.cannotOpen'), { error: true }));

  return (
    <Stack gap="sm">
      <InfoRow
        icon="location-outline"
        caption={
          metres === undefined
            ? t('cleanings.address')
            : t('jobRuns.facts.away', { distance: format.distance(metres) })
        }
        value={addressOf(job)}
        action={
          <IconButton
            variant="filled"
            tone="link"
            icon="navigate-outline"
            label={t('jobRuns.facts.directions')}
            onPress={() => open(mapLink(job.directions))}
          />
        }
      />
      {organiser && (
        <InfoRow
          icon="person-outline"
          caption={t('jobRuns.facts.organiser')}
          value={organiser.name ?? format.phone(organiser.phone)}
          action={
            <Row>
              {message && <IconButton variant="filled" tone="link" {...message} />}
              <IconButton
                variant="filled"
                tone="link"
                icon="call-outline"
                label={t('jobRuns.facts.call')}
                onPress={() => open(`tel:${organiser.phone}`)}
              />
            </Row>
          }
        />
      )}
      <GuestRows cleaning={job} />
      <NoteRows note={note} cleanerNotes={cleanerNotes} />
    </Stack>
  );
}
