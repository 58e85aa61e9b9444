import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '../icon-button';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { space, themed } from '../theme';
import type { Viewable } from './viewable';

interface MediaViewerProps {
  item: Viewable;
  title: string;
  subtitle: string;
  onClose: () => void;
  /** Under the picture: the way to the next one, say. */
  footer?: ReactNode;
}

/** A photo or a video on the whole screen. */
export function MediaViewer({ item, title, subtitle, onClose, footer }: MediaViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const Content = item.kind === 'video' ? Video : Photo;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <StatusBar style="light" />
      {/* Measured anew: without signal, the screens' insets leave the top to the banner. */}
      <SafeAreaProvider style={styles.backdrop}>
        <SafeAreaView style={styles.content}>
          <Row style={styles.bar}>
            <Stack gap="none" grow>
              <Text variant="heading" tone="onSolid">
                {title}
              </Text>
              <Text variant="caption" tone="onSolid">
                {subtitle}
              </Text>
            </Stack>
            <IconButton icon="close" tone="onSolid" label={t('common.close')} onPress={onClose} />
          </Row>
          <Content key={item.key} item={item} title={title} />
          {footer ? <View style={styles.bar}>{footer}</View> : null}
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

type ContentProps = Pick<MediaViewerProps, 'item' | 'title'>;

function Photo({ item, title }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  if (item.uri === failedUri) {
    return (
      <Stack justify="center" style={styles.bar} grow>
        <Text tone="onSolid" center>
          {t('media.cannotShow')}
        </Text>
      </Stack>
    );
  }
  return (
    <Image
      source={{ uri: item.uri, cacheKey: item.key }}
      accessibilityLabel={title}
      contentFit="contain"
      onError={() => setFailedUri(item.uri)}
      style={styles.content}
    />
  );
}

function Video({ item, title }: ContentProps): ReactElement {
  const styles = useStyles();
  // A renewed address would start the video again.
  const [uri] = useState(item.uri ?? null);
  const player = useVideoPlayer(uri);
  return <VideoView player={player} aria-label={title} contentFit="contain" style={styles.content} />;
}

const useStyles = themed(({ color }) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: color.black },
    bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
    content: { flex: 1, width: '100%', minHeight: 0 },
  }),
);
