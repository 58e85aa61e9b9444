import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { issueInput, issueKind, type Job } from '@/contract/job-runs/shapes';
import { supplyName } from '@/locales/supply-words';
import { queueWork } from '@/store/job-queue/queue';

import { Button } from '../button';
import { Chip, ChipRow } from '../chip';
import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { SegmentedSwitch } from '../segmented-switch';
import { Sheet } from '../sheet';
import { toast } from '../toast';
import { useEvidence } from './evidence';
import { EvidenceRows } from './evidence-row';
import { useCamera } from './use-camera';

/** Reports that something is running low or is broken, with a photo. */
export function IssueSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const openCamera = useCamera();
  const [mediaId, setMediaId] = useState<string>();
  const photos = useEvidence(job).filter(({ id }) => id === mediaId);
  const { control, formState, getValues, setValue, handleSubmit } = useZodForm(issueInput, {
    kind: 'low',
    note: '',
  });
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;

  const report = handleSubmit((issue) => {
    queueWork(job.id, { type: 'issue', ...issue, mediaId: photos[0]?.id ?? null });
    onClose();
    toast(t('jobRuns.issues.saved'));
  });

  function addToNote(name: string): void {
    const note = [getValues('note').trim(), name].filter(Boolean).join(', ');
    setValue('note', note, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Sheet
      title={t('jobRuns.issues.report')}
      dirty={Boolean(formState.dirtyFields.note) || photos.length > 0}
      onClose={onClose}
      footer={<Button icon="paper-plane-outline" label={t('jobRuns.issues.send')} onPress={report} />}
    >
      <SegmentedSwitch
        label={t('jobRuns.actions.issue')}
        options={issueKind.options.map((value) => ({ value, label: t(`jobRuns.issues.kind.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <EvidenceRows items={photos} timeZone={job.property.timeZone} />
      {photos.length === 0 && (
        <Button
          compact
          variant="tinted"
          icon="camera-outline"
          label={t('media.add.photo')}
          onPress={async () => setMediaId(await openCamera({ cleaningId: job.id, step: 'issue' }))}
        />
      )}
      <TextField control={control} name="note" label={t(`jobRuns.issues.question.${kind}`)} multiline />
      {kind === 'low' && job.supplies.length > 0 && (
        <ChipRow>
          {job.supplies.map((supply) => (
            <Chip
              key={supply.id}
              icon="add"
              label={supplyName(t, supply)}
              onPress={() => addToNote(supplyName(t, supply))}
            />
          ))}
        </ChipRow>
      )}
    </Sheet>
  );
}
