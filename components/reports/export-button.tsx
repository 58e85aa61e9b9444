import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportReport } from '@/api/reports';
import { sharePdf } from '@/device/print';
import { useLanguage } from '@/utils/use-format';

import { Button } from '../button';
import { toast } from '../toast';

export function ExportButton({ cleaningId }: { cleaningId: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const exporting = useExportReport({
    onSuccess: (page) => sharePdf(page).catch(() => toast(t('reports.exportFailed'), { error: true })),
  });
  return (
    <Button
      icon="share-outline"
      label={t('reports.export')}
      loading={exporting.isPending}
      onPress={() => exporting.mutate({ params: { cleaningId }, query: { language } })}
    />
  );
}
