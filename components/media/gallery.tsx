import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Media } from '@/contract/media/shapes';
import { useFormat } from '@/utils/use-format';

import { IconButton } from '../icon-button';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { MediaViewer } from './media-viewer';
import { Thumbnail } from './thumbnail';
import { viewableOf } from './viewable';

interface GalleryProps {
  media: readonly Media[];
  timeZone: string;
  /** What an item shows, where that is known: its task, say. */
  titleOf?: (item: Media) => string | undefined;
  /** Of a thumbnail. */
  size?: number;
}

/** Thumbnails with their server times. Each opens on the whole screen, with the way to the others. */
export function Gallery({ media, timeZone, titleOf, size = 64 }: GalleryProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [index, setIndex] = useState(-1);
  if (media.length === 0) return null;
  const opened = media[index];
  const title = (item: Media): string => titleOf?.(item) ?? t(`media.${item.kind}`);

  const pager = (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        tone="onSolid"
        label={t('media.previous')}
        disabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <Text tone="onSolid">{`${index + 1} / ${media.length}`}</Text>
      <IconButton
        icon="chevron-forward"
        tone="onSolid"
        label={t('common.next')}
        disabled={index === media.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </Row>
  );

  return (
    <Row align="flex-start" wrap>
      {media.map((item, position) => (
        <Stack key={item.id} gap="xxs">
          <Thumbnail
            item={viewableOf(item)}
            label={title(item)}
            onPress={() => setIndex(position)}
            style={{ width: size }}
          />
          <Text variant="caption" tone="muted" center>
            {format.time(item.serverTimestamp, timeZone)}
          </Text>
        </Stack>
      ))}
      {opened && (
        <MediaViewer
          item={viewableOf(opened)}
          title={title(opened)}
          subtitle={t('media.serverTime', { time: format.timestamp(opened.serverTimestamp, timeZone) })}
          footer={media.length > 1 && pager}
          onClose={() => setIndex(-1)}
        />
      )}
    </Row>
  );
}
