import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { useUpdateAccount } from '@/api/accounts';
import { backendUrl } from '@/api/client';
import { useCleanerProfile } from '@/api/recruiting';
import { useOrganisations } from '@/api/teams';
import { Avatar } from '@/components/avatar';
import { RowsCard } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { TabScreen } from '@/components/screen';
import { LanguageSheet } from '@/components/shell/language-sheet';
import { NameSheet } from '@/components/shell/name-sheet';
import { useSignOut } from '@/components/shell/use-sign-out';
import { Text } from '@/components/text';
import { space } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { LANGUAGE_NAMES } from '@/locales/language-names';
import { useOrganisation } from '@/store/organisation';
import { updateUser, useUser } from '@/store/session';
import { useFormat } from '@/utils/use-format';

import type { TabProps } from '../navigation/routes';

function OrganiserRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organisation } = useOrganisation();
  const owns = organisation?.role === 'owner';

  return (
    <RowsCard>
      <ListRow
        icon="business-outline"
        title={t('teams.organisations.title')}
        subtitle={organisation?.name}
        onPress={() => navigation.navigate('Organisations')}
      />
      {owns && (
        <ListRow
          icon="extension-puzzle-outline"
          title={t('shell.titles.connections')}
          onPress={() => navigation.navigate('Connections')}
        />
      )}
      {owns && (
        <ListRow
          icon="receipt-outline"
          title={t('shell.titles.billing')}
          onPress={() => navigation.navigate('Billing')}
        />
      )}
    </RowsCard>
  );
}

function CleanerRows(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const names = useOrganisations().data?.organisations.map(({ name }) => name) ?? [];

  return (
    <RowsCard>
      <ListRow
        icon="person-circle-outline"
        title={t('shell.titles.cleanerProfile')}
        subtitle={t('settings.profileHint')}
        onPress={() => navigation.navigate('CleanerProfile')}
      />
      <ListRow
        icon="people-outline"
        title={t('properties.clients.title')}
        onPress={() => navigation.navigate('Clients')}
      />
      <ListRow
        icon="business-outline"
        title={t('teams.organisations.title')}
        subtitle={format.list(names)}
        onPress={() => navigation.navigate('Organisations')}
      />
    </RowsCard>
  );
}

export function SettingsScreen({ navigation }: TabProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const user = useUser();
  const photoPath = useCleanerProfile().data?.profile?.photoPath;
  const signOut = useSignOut();
  const update = useUpdateAccount({ onSuccess: updateUser });
  const [sheet, setSheet] = useState<'name' | 'language' | null>(null);
  const otherRole = user.role === 'cleaner' ? 'organiser' : 'cleaner';

  function switchRole(): void {
    const onSuccess = (): void => navigation.navigate(otherRole === 'cleaner' ? 'Today' : 'Schedule');
    update.mutate({ body: { role: otherRole } }, { onSuccess });
  }

  return (
    <TabScreen title={t('shell.tabs.settings')} subtitle={t('settings.subtitle')}>
      <RowsCard>
        <ListRow
          leading={<Avatar name={user.name} photoUrl={photoPath && backendUrl(photoPath)} size={52} />}
          title={user.name ?? ''}
          subtitle={format.phone(user.phone)}
          action={
            <IconButton
              icon="create-outline"
              label={t('settings.changeName')}
              onPress={() => setSheet('name')}
            />
          }
        />
        <ListRow
          icon="swap-horizontal"
          title={t(`settings.switchTo.${otherRole}.title`)}
          subtitle={t(`settings.switchTo.${otherRole}.hint`)}
          disabled={update.isPending}
          onPress={switchRole}
        />
      </RowsCard>
      {user.role === 'cleaner' ? <CleanerRows /> : <OrganiserRows />}
      <RowsCard>
        <ListRow
          icon="notifications-outline"
          title={t('shell.titles.notificationSettings')}
          subtitle={t('settings.notificationsHint')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="globe-outline"
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[user.language]}
          onPress={() => setSheet('language')}
        />
      </RowsCard>
      <RowsCard>
        <ListRow
          icon="log-out-outline"
          title={t('settings.signOut.action')}
          chevron={false}
          onPress={signOut}
        />
        <ListRow
          icon="trash-outline"
          title={t('shell.titles.deleteAccount')}
          danger
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowsCard>
      <Touchable
        role="link"
        onPress={() => Linking.openURL('https://www.geonames.org/about.html')}
        style={styles.credits}
      >
        <Text variant="caption" tone="muted" center>
          Stayswept {Constants.expoConfig?.version}
        </Text>
        <Text variant="caption" tone="muted" center>
          {t('settings.credits')}
        </Text>
      </Touchable>

      {sheet === 'name' && <NameSheet name={user.name ?? ''} onClose={() => setSheet(null)} />}
      <LanguageSheet
        visible={sheet === 'language'}
        onChoose={(language) => update.mutate({ body: { language } })}
        onClose={() => setSheet(null)}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  credits: { padding: space.sm },
});
