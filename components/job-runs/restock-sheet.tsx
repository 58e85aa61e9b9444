import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { restockCounters } from '@/contract/job-runs/rules';
import type { Job } from '@/contract/job-runs/shapes';
import { supplyName, supplyUnit } from '@/locales/supply-words';
import { queueWork } from '@/store/job-queue/queue';

import { Button } from '../button';
import { Stack } from '../layout';
import { ListRow } from '../list-row';
import { Sheet } from '../sheet';
import { Stepper } from '../stepper';

/** Whole rolls, but halves or less of what is measured out. */
const stepFor = (perGuest: number): number => (Number.isInteger(perGuest) ? 1 : Math.min(perGuest, 0.5));

/** A counter for each supply, which starts at what this many guests need. */
export function RestockSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<Record<string, number>>({});
  const counters = restockCounters(job).map((counter) => ({
    ...counter,
    quantity: changes[counter.supplyId] ?? counter.quantity,
  }));

  function save(): void {
    queueWork(job.id, {
      type: 'restock',
      restocks: counters.map(({ supplyId, quantity }) => ({ supplyId, quantity })),
    });
    onClose();
  }

  return (
    <Sheet
      title={t('jobRuns.actions.restock')}
      subtitle={t('jobRuns.restock.question')}
      dirty={Object.keys(changes).length > 0}
      onClose={onClose}
      footer={<Button icon="checkmark" label={t('common.save')} onPress={save} />}
    >
      <Stack gap="none">
        {counters.map(({ supplyId, quantity, ...supply }) => (
          <ListRow
            key={supplyId}
            title={supplyName(t, supply)}
            subtitle={supplyUnit(t, supply)}
            action={
              <Stepper
                label={supplyName(t, supply)}
                value={quantity}
                step={stepFor(supply.perGuest)}
                onChange={(value) => setChanges({ ...changes, [supplyId]: value })}
              />
            }
          />
        ))}
      </Stack>
    </Sheet>
  );
}
