import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEditProperty } from '@/api/properties';
import type { PropertyDetails } from '@/contract/properties/shapes';

import { useDiscardGuard } from '../discard-guard';
import type { Saving } from '../submit-button';
import { toast } from '../toast';

interface PropertySaving {
  save: (changes: Partial<PropertyDetails>) => void;
  saving: Saving;
}

/** For a screen that edits a property: it guards what was typed, and closes once that is saved. */
export function useSaveProperty(propertyId: string, dirty: boolean): PropertySaving {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const release = useDiscardGuard(dirty);
  const saving = useEditProperty({
    onSuccess() {
      release();
      navigation.goBack();
      toast(t('common.saved'));
    },
  });
  return { save: (body) => saving.mutate({ params: { propertyId }, body }), saving };
}
