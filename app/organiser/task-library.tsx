import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useChecklist } from '@/api/checklists';
import { Card } from '@/components/card';
import { LibraryTasks } from '@/components/checklists/library-tasks';
import { themeUse } from '@/components/checklists/library-use';
import { THEME_PICTURES } from '@/components/checklists/theme-pictures';
import { Illustration } from '@/components/illustrations/illustration';
import { Row, Stack } from '@/components/layout';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import { LIBRARY, libraryKey, THEMES } from '@/contract/checklists/library';
import { taskTitle } from '@/locales/checklist-words';
import { matchesSearch } from '@/utils/matches-search';

import type { ScreenProps } from '../navigation/routes';

export function TaskLibraryScreen({ route, navigation }: ScreenProps<'TaskLibrary'>): ReactElement {
  const { t } = useTranslation();
  const { propertyId } = route.params;
  const query = useChecklist({ params: { propertyId } });
  const [search, setSearch] = useState('');
  const matches = libraryKey.options.filter((key) =>
    matchesSearch(search, taskTitle(t, { key }), t(`library.themes.${LIBRARY[key].theme}`)),
  );

  return (
    <Screen
      layout="fill"
      title={t('shell.titles.taskLibrary')}
      header={<SearchField label={t('checklists.library.search')} value={search} onChange={setSearch} />}
    >
      <QueryState query={query}>
        {(checklist) =>
          search ? (
            <LibraryTasks propertyId={propertyId} checklist={checklist} keys={matches} />
          ) : (
            <Page>
              <Row wrap gap="md" align="stretch">
                {THEMES.map((theme) => (
                  <Card
                    key={theme}
                    style={styles.tile}
                    onPress={() => navigation.navigate('LibraryTheme', { propertyId, theme })}
                  >
                    <Stack gap="xxs" align="center">
                      <Illustration {...THEME_PICTURES[theme]} width={112} />
                      <Text variant="strong" center>
                        {t(`library.themes.${theme}`)}
                      </Text>
                      <Text variant="caption" tone="muted" center>
                        {themeUse(t, checklist, theme)}
                      </Text>
                    </Stack>
                  </Card>
                ))}
              </Row>
            </Page>
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1 },
});
