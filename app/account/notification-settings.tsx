import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNoticeSettings, useUpdateNoticeSettings } from '@/api/notices';
import { useOrganisations } from '@/api/teams';
import { RowsCard } from '@/components/card';
import { ChannelTable } from '@/components/notices/channel-table';
import { EmailCard } from '@/components/notices/email-card';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { groupsFor, type NoticeSettings, type SettingsChange } from '@/contract/notices/settings';
import { useUser } from '@/store/session';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.titles.notificationSettings')}>
      <QueryState query={useNoticeSettings()}>{(saved) => <Choices saved={saved} />}</QueryState>
    </Screen>
  );
}

function withChange(settings: NoticeSettings, change: SettingsChange): NoticeSettings {
  return { ...settings, ...change, channels: { ...settings.channels, ...change.channels } };
}

function Choices({ saved }: { saved: NoticeSettings }): ReactElement {
  const { t } = useTranslation();
  const { role, email } = useUser();
  const organisations = useOrganisations().data?.organisations ?? [];
  const update = useUpdateNoticeSettings();
  // A tick shows at once, and goes back if it cannot be saved.
  const [unsaved, setUnsaved] = useState<SettingsChange[]>([]);
  const settings = unsaved.reduce(withChange, saved);

  const save = async (body: SettingsChange): Promise<void> => {
    setUnsaved((changes) => [...changes, body]);
    await Promise.allSettled([update.mutateAsync({ body })]);
    setUnsaved((changes) => changes.filter((change) => change !== body));
  };
  const groups = groupsFor({
    cleans: role === 'cleaner' || organisations.some(({ own }) => !own),
    organises: role === 'organiser' || organisations.some((organisation) => organisation.role !== 'cleaner'),
  });

  return (
    <>
      <EmailCard />
      <Section plain title={t('notices.settings.outside')}>
        <Text variant="small" tone="muted">
          {t('notices.settings.outsideHint')}
        </Text>
        <ChannelTable
          groups={groups}
          channels={email ? ['sms', 'email'] : ['sms']}
          chosen={settings.channels}
          onChange={(group, channels) => save({ channels: { [group]: channels } })}
        />
      </Section>
      <Section plain title={t('notices.settings.quietHours')}>
        <Text variant="small" tone="muted">
          {t('notices.settings.quietHint')}
        </Text>
        <RowsCard>
          <SwitchRow
            icon="moon-outline"
            label={t('notices.settings.quietForAll')}
            hint={t('notices.settings.quietForAllHint')}
            value={settings.quietForAll}
            onChange={(quietForAll) => save({ quietForAll })}
          />
        </RowsCard>
      </Section>
    </>
  );
}
