import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack } from './layout';
import { Page } from './page';
import { ProgressBar } from './progress-bar';
import { Screen } from './screen';
import { Text } from './text';
import { useHardwareBack } from './use-hardware-back';

interface WizardProps {
  title: string;
  /** Counted from 0. */
  step: number;
  stepCount: number;
  /** Called with the earlier step by the arrow and by Android's back button. On the first, they leave. */
  onStepChange: (step: number) => void;
  question: string;
  hint?: string;
  action?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function Wizard({
  title,
  step,
  stepCount,
  onStepChange,
  question,
  hint,
  action,
  footer,
  children,
}: WizardProps): ReactElement {
  const { t } = useTranslation();
  const progress = t('common.stepOf', { step: step + 1, total: stepCount });
  const stepBack = step > 0 ? () => onStepChange(step - 1) : undefined;
  useHardwareBack(stepBack);

  return (
    <Screen
      layout="fill"
      title={title}
      subtitle={progress}
      action={action}
      onBack={stepBack}
      header={<ProgressBar value={step + 1} max={stepCount} label={progress} />}
    >
      <Page key={step} layout="form" footer={footer}>
        <Stack gap="xs">
          <Text variant="title">{question}</Text>
          {hint ? <Text tone="muted">{hint}</Text> : null}
        </Stack>
        {children}
      </Page>
    </Screen>
  );
}
