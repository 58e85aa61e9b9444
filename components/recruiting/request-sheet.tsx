import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendRecruitRequest } from '@/api/recruiting';
import { requestInput } from '@/contract/recruiting/shapes';

import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';
import { useKilometres } from './distances';

interface RequestSheetProps {
  propertyId: string;
  radiusKm: number;
  onClose: () => void;
}

export function RequestSheet({ propertyId, radiusKm, onClose }: RequestSheetProps): ReactElement {
  const { t } = useTranslation();
  const kilometres = useKilometres();
  const form = useZodForm(requestInput, { radiusKm, message: '' });
  const send = useSendRecruitRequest({ onSuccess: onClose });

  return (
    <FormSheet
      title={t('recruiting.request.send')}
      subtitle={t('recruiting.request.to', { distance: kilometres(radiusKm) })}
      dirty={form.formState.isDirty}
      saving={send}
      submitLabel={t('chat.send')}
      onSubmit={form.handleSubmit((body) => send.mutate({ params: { propertyId }, body }))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="message"
        label={t('recruiting.request.message')}
        placeholder={t('recruiting.request.example')}
        hint={t('recruiting.request.privacy')}
        multiline
      />
    </FormSheet>
  );
}
