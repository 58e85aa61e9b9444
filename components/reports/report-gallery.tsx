import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Report } from '@/contract/reports/shapes';
import { mediaSubject } from '@/locales/report-words';

import { Callout } from '../callout';
import { Gallery } from '../media/gallery';
import { Section } from '../section';
import { Text } from '../text';
import { size, space } from '../theme';

const SMALLEST_TILE = 88;

/** The width at which tiles fill the rows of a section. */
function useTileSize(): number {
  const width = Math.min(useWindowDimensions().width, size.column) - 2 * space.xl + space.sm;
  const columns = Math.max(1, Math.floor(width / (SMALLEST_TILE + space.sm)));
  return Math.floor(width / columns) - space.sm;
}

export function ReportGallery({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const tileSize = useTileSize();
  const { media, awaitedMedia, timeZone } = report;
  return (
    <Section title={t('media.title')}>
      <Gallery
        media={media}
        timeZone={timeZone}
        size={tileSize}
        titleOf={(item) => mediaSubject(t, report, item)}
      />
      {awaitedMedia > 0 && (
        <Callout tone="amber" icon="time-outline">
          {t('reports.awaited', { count: awaitedMedia })}
        </Callout>
      )}
      {media.length + awaitedMedia === 0 && <Text tone="muted">{t('reports.noMedia')}</Text>}
    </Section>
  );
}
