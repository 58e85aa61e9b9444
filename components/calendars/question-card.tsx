import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnswerCalendarQuestion } from '@/api/calendars';
import type { CalendarQuestion } from '@/contract/calendars/shapes';
import { useFormat } from '@/utils/use-format';

import { Button } from '../button';
import { Card } from '../card';
import { confirm } from '../confirm';
import { IconTile } from '../icon-tile';
import { Columns, Row } from '../layout';
import { Text } from '../text';
import { toast } from '../toast';

/** Something that a calendar cannot tell, settled with one tap. */
export function QuestionCard({ question }: { question: CalendarQuestion }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const answering = useAnswerCalendarQuestion({ onSuccess: () => toast(t('calendars.questions.settled')) });
  const { id, kind, calendarName: name } = question;
  const words = (part: 'title' | 'message' | 'yes' | 'no'): string =>
    t(`calendars.questions.${kind}.${part}`, { name, day: format.longDay(question.day) });

  function confirmCancellingAll(): Promise<boolean> {
    const title = t('calendars.questions.cancelAll', { name });
    return confirm({ title, confirmLabel: words('no'), cancelLabel: t('common.back'), danger: true });
  }

  async function answer(needsCleaning: boolean): Promise<void> {
    if (kind === 'emptyCalendar' && !needsCleaning && !(await confirmCancellingAll())) return;
    answering.mutate({ params: { questionId: id }, body: { needsCleaning } });
  }

  const buttons = [false, true].map((needsCleaning) => (
    <Button
      key={String(needsCleaning)}
      compact
      variant={needsCleaning ? 'primary' : 'secondary'}
      label={words(needsCleaning ? 'yes' : 'no')}
      loading={answering.isPending && answering.variables.body.needsCleaning === needsCleaning}
      disabled={answering.isPending}
      onPress={() => answer(needsCleaning)}
    />
  ));

  return (
    <Card footer={<Columns>{buttons}</Columns>}>
      <Row>
        <IconTile icon="help" tone="amber" />
        <Text variant="strong" grow>
          {words('title')}
        </Text>
      </Row>
      <Text variant="small" tone="secondary">
        {words('message')}
      </Text>
    </Card>
  );
}
