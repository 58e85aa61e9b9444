import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Media } from '@/contract/media/shapes';
import { keptFileUri } from '@/device/kept-files';
import type { QueuedUpload } from '@/store/job-queue/entries';
import { useUploadProgress } from '@/store/job-queue/upload-progress';
import { useFormat } from '@/utils/use-format';

import { Row, Stack } from '../layout';
import { MediaViewer } from '../media/media-viewer';
import { Thumbnail } from '../media/thumbnail';
import { type Viewable, viewableOf } from '../media/viewable';
import { Pill } from '../pill';
import { ProgressBar } from '../progress-bar';
import { Text } from '../text';
import { type Evidence, isSent } from './evidence';
import { RefusedEntry } from './refused-entry';

interface FrameProps {
  item: Viewable;
  caption: string;
  children: ReactNode;
}

function Frame({ item, caption, children }: FrameProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Row gap="md">
      <Thumbnail item={item} label={t(`media.open.${item.kind}`)} onPress={() => setOpen(true)} />
      <Stack gap="xs" grow>
        {children}
      </Stack>
      {open && (
        <MediaViewer
          item={item}
          title={t(`media.${item.kind}`)}
          subtitle={caption}
          onClose={() => setOpen(false)}
        />
      )}
    </Row>
  );
}

function SentRow({ media, timeZone }: { media: Media; timeZone: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stamped = (write: typeof format.time): string =>
    t('media.serverTime', { time: write(media.serverTimestamp, timeZone) });
  return (
    <Frame item={viewableOf(media)} caption={stamped(format.timestamp)}>
      <Pill tone="green" icon="shield-checkmark-outline" label={stamped(format.time)} />
    </Frame>
  );
}

function UploadState({ upload }: { upload: QueuedUpload }): ReactElement {
  const { t } = useTranslation();
  const share = useUploadProgress((shares) => shares[upload.id]);
  if (upload.refusal) return <Pill tone="red" icon="alert-circle-outline" label={t('media.failed')} />;
  if (share === undefined) return <Pill tone="amber" icon="time-outline" label={t('media.awaiting')} />;

  const label = t('media.sending', { percent: Math.round(share * 100) });
  return (
    <>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <ProgressBar value={share} label={label} />
    </>
  );
}

export function UnsentRow({ upload }: { upload: QueuedUpload }): ReactElement {
  const { t } = useTranslation();
  const { kind, file } = upload;
  const [uri, setUri] = useState<string>();
  useEffect(() => void keptFileUri(file.name).then(setUri), [file.name]);
  return (
    <Stack gap="xs">
      <Frame
        item={{ key: file.name, kind, uri, thumbnailUri: kind === 'photo' ? uri : undefined }}
        caption={t('media.awaiting')}
      >
        <UploadState upload={upload} />
      </Frame>
      {upload.refusal && <RefusedEntry entry={upload} />}
    </Stack>
  );
}

interface EvidenceRowsProps {
  items: readonly Evidence[];
  timeZone: string;
}

/** Photos and videos, each with how far it has got: waiting, on its way, stamped by the server, or refused. */
export function EvidenceRows({ items, timeZone }: EvidenceRowsProps): ReactNode {
  return items.map((item) =>
    isSent(item) ? (
      <SentRow key={item.id} media={item} timeZone={timeZone} />
    ) : (
      <UnsentRow key={item.id} upload={item} />
    ),
  );
}
