import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CheckMark } from './check-mark';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Stack } from './layout';
import { Text } from './text';
import { radius, space, themed } from './theme';
import { Touchable } from './touchable';

interface ChoiceCardProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Leave out for a card that leads on at once. */
  selected?: boolean;
  onPress: () => void;
}

export function ChoiceCard({ title, description, icon, selected, ...rest }: ChoiceCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.card, selected && styles.selected]}
      {...rest}
    >
      {icon && <IconTile icon={icon} size={44} />}
      <Stack gap="xxs" grow>
        <Text variant="lead" weight="semibold">
          {title}
        </Text>
        {description ? (
          <Text variant="small" tone={selected ? 'secondary' : 'muted'}>
            {description}
          </Text>
        ) : null}
      </Stack>
      {selected === undefined ? <Icon name="chevron-forward" size={18} /> : <CheckMark checked={selected} />}
    </Touchable>
  );
}

const useStyles = themed(({ color, tones }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      padding: space.lg,
      borderRadius: radius.card,
      borderWidth: 1.5,
      borderColor: color.line,
      backgroundColor: color.surface,
    },
    selected: { borderColor: color.link, backgroundColor: tones.primary.soft },
  }),
);
