import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { pastedPosition } from '@/contract/places/coordinates';
import type { Position } from '@/contract/shapes';
import { useLanguage } from '@/utils/use-format';

import { Button } from '../button';
import { TextField } from '../fields/text-field';
import { useZodForm } from '../fields/use-zod-form';
import { Sheet } from '../sheet';

interface CoordinatesSheetProps {
  onRead: (position: Position) => unknown;
  onClose: () => void;
}

export function CoordinatesSheet({ onRead, onClose }: CoordinatesSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(z.object({ position: pastedPosition(useLanguage()) }), { position: '' });
  const submit = form.handleSubmit(({ position }) => onRead(position));
  return (
    <Sheet
      title={t('properties.position.paste')}
      onClose={onClose}
      footer={<Button label={t('properties.position.use')} onPress={submit} />}
    >
      <TextField
        control={form.control}
        name="position"
        label={t('properties.position.pasteLabel')}
        hint={t('properties.position.pasteHint')}
        placeholder="38.7077, -9.1435"
        icon="pin-outline"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
