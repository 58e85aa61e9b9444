import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { LANGUAGE_NAMES } from '@/locales/language-names';
import { showLanguage } from '@/store/language';
import { useLanguage } from '@/utils/use-format';

import { Icon } from '../icon';
import { IconTile } from '../icon-tile';
import { Row, Stack } from '../layout';
import { Logo } from '../logo';
import { Text } from '../text';
import { radius, size, space, themed } from '../theme';
import { toast } from '../toast';
import { Touchable } from '../touchable';
import { LanguageSheet } from './language-sheet';

const STEPS = [
  { name: 'checkout', icon: 'calendar-outline', tone: 'amber', alignSelf: 'flex-start' },
  { name: 'accepted', icon: 'checkmark', tone: 'primary', alignSelf: 'center' },
  { name: 'ready', icon: 'sparkles', tone: 'green', alignSelf: 'flex-end' },
] as const;

/** A shorter window leaves the picture out, so that the form shows without scrolling. */
const HEIGHT_FOR_STEPS = 760;

function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      <Touchable onPress={() => setChoosing(true)} style={styles.language}>
        <Icon name="globe-outline" size={18} tone="onSolid" />
        <Text variant="small" weight="semibold" tone="onSolid">
          {LANGUAGE_NAMES[useLanguage()]}
        </Text>
      </Touchable>
      <LanguageSheet
        visible={choosing}
        onChoose={(language) =>
          showLanguage(language).catch(() => toast(t('shell.errors.unreachable'), { error: true }))
        }
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

/** What Stayswept is, in white on the brand's blue. */
export function SignInHero(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();

  return (
    <Stack gap="lg" justify="space-between" style={styles.hero}>
      {useIsFocused() && <StatusBar style="light" />}
      <Row gap="xs" style={styles.brand}>
        <Logo size={52} />
        <Text variant="title" tone="onSolid" grow>
          Stayswept
        </Text>
        <LanguageButton />
      </Row>
      {height >= HEIGHT_FOR_STEPS && (
        <Stack>
          {STEPS.map(({ name, icon, tone, alignSelf }) => (
            <Row key={name} gap="md" style={[styles.step, { alignSelf }]}>
              <IconTile icon={icon} tone={tone} size={40} />
              <Text variant="strong">{t(`shell.signIn.steps.${name}`)}</Text>
            </Row>
          ))}
        </Stack>
      )}
      <Stack gap="sm">
        <Text variant="display" tone="onSolid">
          {t('shell.signIn.headline')}
        </Text>
        <Text variant="lead" tone="onSolid">
          {t('shell.signIn.pitch')}
        </Text>
      </Stack>
    </Stack>
  );
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    hero: { flexGrow: 1, padding: space.xl, paddingBottom: space.xxl },
    // The mark has a margin of its own.
    brand: { marginLeft: -space.sm },
    language: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: size.target },
    step: { width: '78%', padding: space.md, borderRadius: radius.card, backgroundColor: color.surface },
  }),
);
