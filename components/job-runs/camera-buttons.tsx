import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaStep } from '@/contract/media/shapes';

import { Button } from '../button';
import { Columns } from '../layout';
import { useCamera } from './use-camera';

interface CameraButtonsProps {
  cleaningId: string;
  step: MediaStep;
  variant: 'tinted' | 'outline';
}

export function CameraButtons({ variant, ...subject }: CameraButtonsProps): ReactElement {
  const { t } = useTranslation();
  const openCamera = useCamera();
  return (
    <Columns>
      <Button
        compact
        variant={variant}
        icon="camera-outline"
        label={t('media.add.photo')}
        onPress={() => openCamera(subject)}
      />
      <Button
        compact
        variant={variant}
        icon="videocam-outline"
        label={t('media.add.video')}
        onPress={() => openCamera({ ...subject, kind: 'video' })}
      />
    </Columns>
  );
}
