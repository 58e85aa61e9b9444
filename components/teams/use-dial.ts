import { Linking } from 'react-native';

import { useFormat } from '@/utils/use-format';

import { toast } from '../toast';

/** Calls a number. A tablet has no phone app, so there the number is shown instead. */
export function useDial(): (phone: string) => Promise<void> {
  const format = useFormat();
  return (phone) => Linking.openURL(`tel:${phone}`).catch(() => toast(format.phone(phone)));
}
