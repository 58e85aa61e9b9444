import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../button';
import { Sheet } from '../sheet';

interface WheelSheetProps<Value> {
  title: string;
  initial: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
  children: (value: Value, onChange: (value: Value) => void) => ReactNode;
}

/** iOS draws its pickers in place, with no dialog or button of their own. This gives them both. */
export function WheelSheet<Value>({
  title,
  initial,
  onChoose,
  onClose,
  children,
}: WheelSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [value, setValue] = useState(initial);
  const choose = (): void => {
    onChoose(value);
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t('common.done')} onPress={choose} />}>
      {children(value, setValue)}
    </Sheet>
  );
}
