import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnswerCalendarQuestion } from '@/api/calendars';
import type { CalendarQuestion } from '@/contract/calendars/shapes';
import { useFormat } from '@/utils/use-format';

import { Button } from '../button';
import { Card } from '../card';
import { confirm } from '../confirm';
import { IconTile } from '../icon-tile';
import { Columns, Row, Stack } from '../layout';
import { Text } from '../text';
import { toast } from '../toast';

interface QuestionCardProps {
  question: CalendarQuestion;
  showProperty?: boolean;
}

/** Something that a calendar cannot tell, settled with one tap. */
export function QuestionCard({ question, showProperty }: QuestionCardProps): ReactElement {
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
        <Stack gap="none" grow>
          <Text variant="strong">{words('title')}</Text>
          {showProperty && (
            <Text variant="caption" tone="muted">
              {question.propertyName}
            </Text>
          )}
        </Stack>
      </Row>
      <Text variant="small" tone="secondary">
        {words('message')}
      </Text>
    </Card>
  );
}
