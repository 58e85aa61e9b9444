import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowsCard } from '../card';
import { SwitchRow } from '../switch-row';

export function ListedSwitch(props: { value: boolean; onChange: (listed: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowsCard>
      <SwitchRow
        label={t('recruiting.profile.listed')}
        hint={t('recruiting.profile.listedHint')}
        {...props}
      />
    </RowsCard>
  );
}
