import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { KeyboardSafe } from './keyboard-safe';
import { Row, Stack } from './layout';
import { Page, type PageProps } from './page';
import { Text } from './text';
import { column, size, space, themed } from './theme';

interface FrameProps extends PageProps {
  /** Pinned under the title, on white: a switch, a search field, chips. */
  header?: ReactNode;
}

interface TabScreenProps extends FrameProps {
  title: string;
  subtitle?: string;
  /** Round `IconButton`s. */
  actions?: ReactNode;
}

interface ScreenProps extends FrameProps {
  title: string;
  subtitle?: string;
  /** An `IconButton` or an `ActionMenu`. */
  action?: ReactNode;
  /** By default the arrow goes back, where there is somewhere to go. `null` hides it. */
  onBack?: (() => void) | null;
}

/** The frame of a bottom tab. */
export function TabScreen({ title, subtitle, actions, ...frame }: TabScreenProps): ReactElement {
  const styles = useStyles();
  const titleBar = (
    <Row gap="xs" style={styles.tabTitleBar}>
      <Stack gap="none" grow>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <Row gap="xs">{actions}</Row>
    </Row>
  );
  return <Frame titleBar={titleBar} {...frame} />;
}

/** The frame of a screen that is opened from another. */
export function Screen({ title, subtitle, action, onBack, ...frame }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = use(NavigationContext);
  const goBack = onBack === undefined && navigation?.canGoBack() ? () => navigation.goBack() : onBack;
  const titleBar = (
    <Row gap="xs" style={styles.titleBar}>
      <View style={styles.side}>
        {goBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />}
      </View>
      <Stack gap="none" grow>
        {title ? (
          <Text variant="cardTitle" role="heading" numberOfLines={2} center>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={1} center>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <Row gap="none" justify="flex-end" style={styles.side}>
        {action}
      </Row>
    </Row>
  );
  return <Frame titleBar={titleBar} {...frame} />;
}

function Frame({ titleBar, header, ...page }: FrameProps & { titleBar: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardSafe style={[styles.frame, { paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.top, { paddingTop: top }]}>
        {titleBar}
        {header ? <View style={styles.header}>{header}</View> : null}
      </View>
      <Page {...page} />
    </KeyboardSafe>
  );
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    frame: { backgroundColor: color.surface },
    top: { borderBottomWidth: 1, borderBottomColor: color.line },
    tabTitleBar: { ...column, paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.md },
    titleBar: { ...column, minHeight: 60, paddingHorizontal: 6, paddingVertical: space.xs },
    side: { minWidth: size.target },
    header: { ...column, paddingHorizontal: space.lg, paddingBottom: 10, gap: space.xs },
  }),
);
