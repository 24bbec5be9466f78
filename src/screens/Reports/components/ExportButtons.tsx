import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { useDates } from '../../../components/hooks/useDates';
import { useLedger } from '../../../components/hooks/useLedger';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { useTranslate } from '../../../i18n/useTranslate';
import { shareReport, type ReportFileType } from '../../../services/reportExport/shareReport';
import type { Report } from '../../../services/reportService';
import { useServiceContext } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';

/** A press is ignored while `report` is loading, which is too brief for a disabled look. */
export function ExportButtons({ report }: { report: Report | undefined }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const context = useServiceContext();
  const formatting = { ...useLedger(), dateFormatter: useDates() };
  const runWrite = useWriteAction();
  const [pendingFileType, setPendingFileType] = useState<ReportFileType | null>(null);

  function exportReport(fileType: ReportFileType) {
    if (report === undefined) return;
    void runWrite(() => {
      setPendingFileType(fileType);
      return shareReport(context, fileType, report, formatting).finally(() =>
        setPendingFileType(null),
      );
    });
  }

  return (
    <View style={tw`flex-row gap-2`}>
      <Button
        variant="secondary"
        label={t('reports.exportCsv')}
        isLoading={pendingFileType === 'csv'}
        onPress={() => exportReport('csv')}
        style={tw`flex-1 px-2`}
      />
      <Button
        label={t('reports.exportPdf')}
        icon="share-outline"
        isLoading={pendingFileType === 'pdf'}
        onPress={() => exportReport('pdf')}
        style={tw`flex-1 px-2`}
      />
    </View>
  );
}
