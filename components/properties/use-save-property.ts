import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEditProperty } from '@/api/properties';
import type { PropertyDetails } from '@/contract/properties/shapes';

import { useDiscardGuard } from '../discard-guard';
import { toast } from '../toast';

interface Saving {
  save: (changes: Partial<PropertyDetails>) => void;
  saving: boolean;
  error: unknown;
}

/** For a screen that edits a property: it guards what was typed, and closes once that is saved. */
export function useSaveProperty(propertyId: string, dirty: boolean): Saving {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const release = useDiscardGuard(dirty);
  const { mutate, isPending, error } = useEditProperty({
    onSuccess() {
      release();
      navigation.goBack();
      toast(t('common.saved'));
    },
  });
  return { save: (body) => mutate({ params: { propertyId }, body }), saving: isPending, error };
}
