import { useTranslation } from 'react-i18next';

import { usePropertyNames } from '@/api/properties';
import { useFormat } from '@/utils/use-format';

const MOST_NAMED = 3;

/** A manager's properties by name while they are few, and otherwise their number. */
export function useManagedLabel(organisationId: string, propertyIds: string[]): string {
  const { t } = useTranslation();
  const format = useFormat();
  const count = propertyIds.length;
  const few = count > 0 && count <= MOST_NAMED;
  const all = usePropertyNames({ params: { organisationId } }, { enabled: few }).data?.properties ?? [];
  const names = few ? all.filter(({ id }) => propertyIds.includes(id)).map(({ name }) => name) : [];
  return names.length > 0 ? format.list(names) : t('properties.count', { count });
}
