import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '../badge';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';
import { column, size, space, themed } from '../theme';
import { Touchable } from '../touchable';

type Filled<Name> = Name extends `${infer Base extends IconName}-outline` ? Base : never;

export interface TabLook {
  /** Filled on the open tab, and outlined on the others. */
  icon: Filled<IconName>;
  /** How many things wait on this tab. */
  useBadge?: () => number | undefined;
}

interface TabButtonProps extends TabLook {
  label: string;
  selected: boolean;
  crowded: boolean;
  onPress: () => void;
}

/** Below this width for each tab, labels are smaller and a long one takes room from the short ones. */
const ROOMY_TAB = 74;

const useNoBadge = (): undefined => undefined;

function TabButton({
  icon,
  useBadge = useNoBadge,
  label,
  selected,
  crowded,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const waiting = useBadge() ?? 0;
  const tone = selected ? 'link' : 'muted';

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={waiting > 0 ? t('shell.tabs.withBadge', { tab: label, number: waiting }) : label}
      onPress={onPress}
      style={[styles.tab, !crowded && styles.even]}
    >
      <View>
        <Icon name={selected ? icon : `${icon}-outline`} size={24} tone={tone} />
        <Badge count={waiting} style={styles.badge} />
      </View>
      <Text
        tone={tone}
        weight="medium"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={[styles.label, crowded && styles.smallLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  looks,
}: BottomTabBarProps & { looks: Record<string, TabLook> }): ReactElement {
  const styles = useStyles();
  const crowded = useWindowDimensions().width / state.routes.length < ROOMY_TAB;

  function open(key: string, name: string): void {
    const { defaultPrevented } = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!defaultPrevented) navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const look = looks[name];
          return (
            look && (
              <TabButton
                key={key}
                icon={look.icon}
                useBadge={look.useBadge}
                label={descriptors[key]?.options.title ?? name}
                selected={index === state.index}
                crowded={crowded}
                onPress={() => open(key, name)}
              />
            )
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    bar: { backgroundColor: color.surface, borderTopWidth: 1, borderTopColor: color.line },
    tabs: { ...column, flexDirection: 'row', paddingHorizontal: space.xxs },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: size.target,
      minHeight: 58,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xxs,
    },
    even: { flexBasis: 0 },
    badge: { position: 'absolute', top: -4, left: 15 },
    label: { fontSize: 11, lineHeight: 14 },
    smallLabel: { fontSize: 10, letterSpacing: -0.1 },
  }),
);
