import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Result } from '@/contexts/run';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import { useColors } from '@/contexts/theme';
import { useShowToast } from '@/contexts/toasts';
import { runSliced } from '@/lib/job';
import { writingCsv } from '@/lib/report/csv';
import { csvFileName } from '@/lib/report/file-name';
import { Button } from '../ui/button';

export function ExportButton({ result: { run, title } }: { result: Result }): ReactNode {
  const { settings, t } = useSettings();
  const { createCsvFile, yieldToUi } = useServices();
  const colors = useColors();
  const showToast = useShowToast();
  const [isBusy, setBusy] = useState(false);
  // Android rejects a second share while one is open, and a second tap can come before the next render.
  const isStarted = useRef(false);

  async function exportCsv(): Promise<void> {
    if (isStarted.current) return;
    setBusy((isStarted.current = true));
    try {
      const file = createCsvFile(csvFileName(title, t('results.fileTitle'), run.spec.method));
      await runSliced(writingCsv(run, settings.csvStyle, file.write), yieldToUi);
      await file.share();
    } catch {
      showToast({ message: 'results.exportFailed' });
    }
    setBusy((isStarted.current = false));
  }

  return (
    <View>
      <Button
        testID="export-csv"
        kind="onBoard"
        iconOnly
        icon="share"
        label={t('results.export')}
        disabled={isBusy}
        onPress={exportCsv}
      />
      {isBusy && <ActivityIndicator size="large" color={colors.chalk} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
