import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { Credentials, credentialsForm, Vendor } from '@/contract/management/shapes';

import { TextField } from '../fields/text-field';
import { NumberedSteps } from '../numbered-steps';

/** What each vendor calls the parts of its credentials. */
const FIELDS = {
  hostaway: [
    { name: 'key', label: 'accountId', icon: 'business-outline' },
    { name: 'secret', label: 'apiKey', icon: 'key-outline' },
  ],
  beds24: [{ name: 'key', label: 'tokenOrCode', icon: 'key-outline' }],
  smoobu: [
    { name: 'key', label: 'apiKey', icon: 'key-outline' },
    { name: 'secret', label: 'apiSecret', icon: 'lock-closed-outline' },
  ],
} as const;

interface KeyFieldsProps {
  vendor: Vendor;
  form: UseFormReturn<z.input<typeof credentialsForm>, unknown, Credentials>;
  onSubmit: () => void;
  onChangeText: () => void;
}

/** Where a vendor keeps its keys, and the fields to paste them into. */
export function KeyFields({ vendor, form, onSubmit, onChangeText }: KeyFieldsProps): ReactElement {
  const { t } = useTranslation();
  const steps = (['first', 'second', 'third'] as const).map((step) =>
    t(`management.steps.${vendor}.${step}`),
  );
  return (
    <>
      <NumberedSteps steps={steps} />
      {FIELDS[vendor].map(({ name, label, icon }, index, all) => {
        const isLast = index === all.length - 1;
        return (
          <TextField
            key={name}
            control={form.control}
            name={name}
            label={t(`management.keys.${label}`)}
            hint={isLast ? t('management.keys.hint') : undefined}
            icon={icon}
            inputMode={label === 'accountId' ? 'numeric' : 'text'}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint={isLast ? 'go' : 'next'}
            onChangeText={onChangeText}
            onSubmitEditing={isLast ? onSubmit : () => form.setFocus('secret')}
          />
        );
      })}
    </>
  );
}
