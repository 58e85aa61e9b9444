import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { refusalSentence } from '@/locales/refusals';
import { type Entry, isUpload } from '@/store/job-queue/entries';
import { discardEntry, retryEntry } from '@/store/job-queue/queue';

import { Button } from '../button';
import { confirm } from '../confirm';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { space } from '../theme';
import { useCamera } from './use-camera';

/** Why the server refused something, and what can be done about it. */
export function RefusedEntry({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const openCamera = useCamera();

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t('jobRuns.refused.discardTitle'),
      message: t('jobRuns.refused.discardMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) await discardEntry(entry);
  }

  return (
    <Stack gap="none">
      <Text role="alert" variant="small" tone="red">
        {entry.refusal && refusalSentence(t, entry.refusal)}
      </Text>
      <Row gap="none" wrap style={{ columnGap: space.lg }}>
        {isUpload(entry) && (
          <Button variant="link" label={t('media.retake')} onPress={() => openCamera(entry)} />
        )}
        <Button variant="link" label={t('common.retry')} onPress={() => retryEntry(entry)} />
        <Button variant="dangerLink" label={t('common.delete')} onPress={discard} />
      </Row>
    </Stack>
  );
}
