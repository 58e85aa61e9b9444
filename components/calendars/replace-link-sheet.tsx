import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplaceCalendarLink } from '@/api/calendars';
import { calendarLinkForm } from '@/contract/calendars/link';
import type { Calendar } from '@/contract/calendars/shapes';

import { useZodForm } from '../fields/use-zod-form';
import { FormSheet } from '../form-sheet';
import { toast } from '../toast';
import { LinkField } from './link-field';
import { LinkSteps, platformOf } from './link-steps';
import { findingsOf } from './looks';

interface ReplaceLinkSheetProps {
  calendar: Calendar;
  onClose: () => void;
}

export function ReplaceLinkSheet({ calendar, onClose }: ReplaceLinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(calendarLinkForm, { link: '' });
  const replace = useReplaceCalendarLink({
    onSuccess(findings) {
      toast(findingsOf(t, findings));
      onClose();
    },
  });
  const submit = form.handleSubmit((body) => replace.mutate({ params: { calendarId: calendar.id }, body }));

  return (
    <FormSheet
      title={t('calendars.source.replace')}
      subtitle={t('calendars.source.replaceHint')}
      dirty={form.formState.isDirty}
      saving={replace}
      onSubmit={submit}
      onClose={onClose}
    >
      <LinkSteps platform={platformOf(calendar)} />
      <LinkField form={form} onSubmit={submit} onChangeText={replace.reset} />
    </FormSheet>
  );
}
