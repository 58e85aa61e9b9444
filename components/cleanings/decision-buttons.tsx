import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDecideProposal } from '@/api/cleanings';
import type { CleaningDetail } from '@/contract/cleanings/shapes';
import { minutesToSpare, slotInQuestion } from '@/contract/cleanings/timing';
import { nameOf } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';

import { Button } from '../button';
import { confirm } from '../confirm';
import { Columns } from '../layout';
import { RemarkSheet } from './remark-sheet';

export function DecisionButtons({ cleaning }: { cleaning: CleaningDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  // The version that was on screen when Reject was tapped, in case the proposal changes behind the sheet.
  const [rejecting, setRejecting] = useState<number>();
  const closeSheet = (): void => setRejecting(undefined);
  const approval = useDecideProposal();
  const rejection = useDecideProposal({ inline: true, onSuccess: closeSheet });
  const { version, nextArrival } = cleaning;
  const params = { cleaningId: cleaning.id };

  async function approve(): Promise<void> {
    const spare = nextArrival ? minutesToSpare(slotInQuestion(cleaning), nextArrival) : 0;
    const question = {
      title: t('cleanings.decide.lateTitle'),
      message: t('cleanings.window.late', { duration: format.duration(-spare) }),
      confirmLabel: t('cleanings.decide.approveAnyway'),
      danger: true,
    };
    if (spare >= 0 || (await confirm(question)))
      approval.mutate({ params, body: { decision: 'approve', version } });
  }

  function openSheet(): void {
    rejection.reset();
    setRejecting(version);
  }

  return (
    <>
      <Columns>
        <Button variant="secondary" label={t('cleanings.decide.reject')} onPress={openSheet} />
        <Button
          icon="checkmark"
          label={t('cleanings.decide.approve')}
          loading={approval.isPending}
          onPress={approve}
        />
      </Columns>
      {rejecting !== undefined && (
        <RemarkSheet
          title={t('cleanings.decide.rejectTitle')}
          message={t('cleanings.decide.rejectMessage', {
            name: nameOf(t, cleaning.cleaner),
            when: format.dayTime(cleaning.scheduledStart, cleaning.property.timeZone),
          })}
          fieldLabel={t('cleanings.optionalNote')}
          confirmLabel={t('cleanings.decide.rejectConfirm')}
          sending={rejection}
          onSend={(note) =>
            rejection.mutate({ params, body: { decision: 'reject', version: rejecting, note } })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
