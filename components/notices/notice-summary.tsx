import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notice } from '@/contract/notices/shapes';
import { wordNotice } from '@/locales/notice-words';
import { useFormat } from '@/utils/use-format';

import { IconTile } from '../icon-tile';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { lookOf } from './looks';

interface NoticeSummaryProps {
  notice: Notice;
  mostLines: number;
  caption?: string;
  trailing?: ReactNode;
}

export function NoticeSummary({ notice, mostLines, caption, trailing }: NoticeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { title, lines, quote } = wordNotice(notice, { t, format: useFormat(), mostLines, namesZone: true });
  return (
    <Row gap="md" align="flex-start">
      <IconTile {...lookOf(notice.kind)} />
      <Stack gap="xxs" grow>
        <Row>
          <Text grow weight={notice.read ? 'medium' : 'semibold'}>
            {title}
          </Text>
          {trailing}
        </Row>
        {lines.map((line, index) => (
          <Text key={index} variant="small" tone="secondary">
            {line}
          </Text>
        ))}
        {quote ? (
          <Text variant="small" tone="secondary" numberOfLines={3}>
            {quote}
          </Text>
        ) : null}
        {caption ? (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}
