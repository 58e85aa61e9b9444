import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Channel, NoticeGroup, NoticeSettings } from '@/contract/notices/settings';

import { RowsCard } from '../card';
import { CheckMark } from '../check-mark';
import { Row } from '../layout';
import { ListRow } from '../list-row';
import { Text } from '../text';
import { size, space } from '../theme';
import { Touchable } from '../touchable';

interface ChannelTableProps {
  groups: NoticeGroup[];
  channels: Channel[];
  chosen: NoticeSettings['channels'];
  onChange: (group: NoticeGroup, channels: Channel[]) => void;
}

/** A row for each group of notices, with a tick for each channel. */
export function ChannelTable({ groups, channels, chosen, onChange }: ChannelTableProps): ReactElement {
  const { t } = useTranslation();

  const tick = (group: NoticeGroup, channel: Channel): ReactElement => {
    const checked = chosen[group].includes(channel);
    const others = chosen[group].filter((other) => other !== channel);
    return (
      <Touchable
        key={channel}
        role="checkbox"
        aria-checked={checked}
        aria-label={t('notices.settings.channelOf', {
          group: t(`notices.groups.${group}.title`),
          channel: t(`notices.channels.${channel}`),
        })}
        onPress={() => onChange(group, checked ? others : [...others, channel])}
        style={[styles.column, styles.tick]}
      >
        <CheckMark checked={checked} square />
      </Touchable>
    );
  };

  return (
    <RowsCard>
      <Row gap="none" justify="flex-end" style={styles.heads}>
        {channels.map((channel) => (
          <Text
            key={channel}
            variant="tiny"
            tone="muted"
            center
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.column}
          >
            {t(`notices.channels.${channel}`)}
          </Text>
        ))}
      </Row>
      {groups.map((group) => (
        <ListRow
          key={group}
          title={t(`notices.groups.${group}.title`)}
          subtitle={t(`notices.groups.${group}.hint`)}
          action={channels.map((channel) => tick(group, channel))}
        />
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  heads: { paddingVertical: space.sm },
  column: { width: size.target },
  tick: { height: size.target, alignItems: 'center', justifyContent: 'center' },
});
