import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CleaningDetail } from '@/contract/cleanings/shapes';
import { dotted } from '@/locales/common-words';
import { useFormat } from '@/utils/use-format';

import type { MenuAction } from '../action-menu';
import { Button } from '../button';
import { InfoRow } from '../info-row';
import { Section } from '../section';
import { GuestRows } from './guest-rows';
import { addressOf } from './words';

interface DetailsSectionProps {
  cleaning: CleaningDetail;
  edit: MenuAction | false;
}

export function DetailsSection({ cleaning, edit }: DetailsSectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { stayStartDay, checkoutDay, reservationCode, note } = cleaning;
  return (
    <Section
      title={t('cleanings.detail.details')}
      action={edit && <Button variant="link" label={t('common.edit')} onPress={edit.onPress} />}
    >
      <GuestRows cleaning={cleaning} />
      {stayStartDay && checkoutDay && (
        <InfoRow
          icon="calendar-outline"
          caption={t('cleanings.detail.stay')}
          value={dotted(format.dayRange(stayStartDay, checkoutDay), reservationCode)}
        />
      )}
      {note ? <InfoRow icon="chatbox-outline" caption={t('cleanings.detail.note')} value={note} /> : null}
      <InfoRow
        icon="location-outline"
        caption={t('cleanings.detail.property')}
        value={addressOf(cleaning)}
        onPress={() => navigation.navigate('Property', { propertyId: cleaning.property.id })}
      />
    </Section>
  );
}
