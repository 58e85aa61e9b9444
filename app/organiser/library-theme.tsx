import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChecklist } from '@/api/checklists';
import { LibraryTasks } from '@/components/checklists/library-tasks';
import { tasksOfTheme, themeUse } from '@/components/checklists/library-use';
import { THEME_PICTURES } from '@/components/checklists/theme-pictures';
import { Illustration } from '@/components/illustrations/illustration';
import { Stack } from '@/components/layout';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { THEMES } from '@/contract/checklists/library';

import type { ScreenProps } from '../navigation/routes';

export function LibraryThemeScreen({ route }: ScreenProps<'LibraryTheme'>): ReactElement {
  const { t } = useTranslation();
  const { propertyId } = route.params;
  const theme = THEMES.find((known) => known === route.params.theme) ?? THEMES[0];
  const query = useChecklist({ params: { propertyId } });

  return (
    <Screen layout="fill" title={t(`library.themes.${theme}`)}>
      <QueryState query={query}>
        {(checklist) => (
          <LibraryTasks
            propertyId={propertyId}
            checklist={checklist}
            keys={tasksOfTheme(theme)}
            header={
              <Stack gap="xs" align="center">
                <Illustration {...THEME_PICTURES[theme]} width={160} />
                <Text variant="small" tone="muted">
                  {themeUse(t, checklist, theme)}
                </Text>
              </Stack>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
