import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { startJob } from '@/contexts/job';
import type { Result } from '@/contexts/run';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import { usePlanner, useStudy } from '@/contexts/study';
import { SchemeContext, themedStyles, useColors } from '@/contexts/theme';
import { useShowToast } from '@/contexts/toasts';
import { useTools } from '@/contexts/tools';
import { textOf } from '@/lib/analysis/plan';
import { sharedText } from '@/lib/problem/shared-text';
import { writingCsv } from '@/lib/report/csv';
import { doubtedStretches } from '@/lib/report/doubted';
import { fileName } from '@/lib/report/file-name';
import { firstSpacing, type Spacing } from '@/lib/report/rows';
import { tabulate } from '@/lib/report/tabulate';
import { radius, size, space } from '@/lib/theme';
import { Icon } from '../../ui/icon';
import { TapShield } from '../../ui/tap-shield';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import type { ResultView } from '../view-switch';
import { ConvergenceFigure, GraphFigure, PhaseFigure, type OnDrawn } from './figure';

export interface Shareable {
  result: Result;
  view: ResultView;
  /** The table's rows; null until the user has chosen. */
  spacing: Spacing | null;
}

const CHOICES = [
  { id: 'export-csv', icon: 'file-text', label: 'results.export' },
  { id: 'share-picture', icon: 'image', label: 'share.picture' },
  { id: 'share-text', icon: 'type', label: 'share.text' },
] as const;

type Choice = (typeof CHOICES)[number]['id'];

/** It stays open under the system's sheet: iOS would close that sheet along with it. */
export function ShareMenu({
  result: { title },
  view,
  spacing,
  onClose,
}: Shareable & { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { top, right } = useSafeAreaInsets();
  const { settings, t } = useSettings();
  const { createCsvFile, capturePng, sharePng, shareText, yieldToUi } = useServices();
  const showToast = useShowToast();
  const study = useStudy();
  const { plan } = usePlanner();
  const { showsConvergence } = useTools();
  const [busy, setBusy] = useState<Choice | null>(null);
  const [figure, setFigure] = useState<{ onDrawn: OnDrawn } | null>(null);
  // Android rejects a second share while one is open, and a second tap can come before the next render.
  const isStarted = useRef(false);
  // Closing the menu drops a file that is half written, or the next export would write into the same one.
  const dropCsv = useRef<() => void>(null);
  useEffect(() => () => dropCsv.current?.(), []);
  const { method } = study.runs[0].spec;
  const doubted = doubtedStretches(study, t);
  const nameAs = (type: 'csv' | 'png'): string => fileName(title, t('results.fileTitle'), method, type);

  async function share(choice: Choice): Promise<void> {
    if (choice === 'export-csv') {
      const file = createCsvFile(nameAs('csv'));
      const table = tabulate(study, spacing ?? firstSpacing(study));
      const writing = writingCsv(table, settings.csvStyle, file.write);
      await new Promise<void>((done, fail) => (dropCsv.current = startJob(writing, yieldToUi, done, fail)));
      await file.share();
    } else if (choice === 'share-picture') {
      const drawn = await new Promise<View>((onDrawn) => setFigure({ onDrawn }));
      await sharePng(nameAs('png'), await capturePng(drawn));
    } else if ((await shareText(sharedText(textOf(plan), title))) === 'copied') {
      showToast({ message: 'share.copied' });
    }
  }

  async function choose(choice: Choice): Promise<void> {
    if (isStarted.current) return;
    isStarted.current = true;
    setBusy(choice);
    await share(choice).catch(() =>
      showToast({ message: choice === 'share-text' ? 'share.textFailed' : 'results.exportFailed' }),
    );
    onClose();
  }

  const Figure =
    showsConvergence && view !== 'table' ? ConvergenceFigure : view === 'phase' ? PhaseFigure : GraphFigure;
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Pressable
        testID="share-cancel"
        role="button"
        aria-label={t('common.cancel')}
        onPress={onClose}
        style={styles.scrim}
      />
      <View style={[styles.menu, { top: top + size.bar, right: right + space.s }]}>
        {CHOICES.map(({ id, icon, label }) => (
          <Touchable
            key={id}
            testID={id}
            aria-label={t(label)}
            disabled={busy !== null}
            onPress={() => choose(id)}
            style={styles.choice}
          >
            {busy === id ? (
              <ActivityIndicator color={colors.ink} style={styles.spinner} />
            ) : (
              <Icon name={icon} />
            )}
            <Text style={styles.label}>{t(label)}</Text>
          </Touchable>
        ))}
        {doubted.length > 0 && (
          <Text testID="csv-note" variant="note" tone="error" style={styles.note}>
            {[t('share.unmarked'), ...doubted].join('\n')}
          </Text>
        )}
      </View>
      {/* A picture is for paper. */}
      <SchemeContext value="light">
        {figure && <Figure title={title} onDrawn={figure.onDrawn} />}
      </SchemeContext>
      <TapShield />
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  menu: {
    position: 'absolute',
    maxWidth: '90%',
    paddingVertical: space.xs,
    borderRadius: radius.box,
    backgroundColor: colors.surface,
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  note: { paddingHorizontal: space.l, paddingVertical: space.s },
  spinner: { width: size.icon },
  label: { flexShrink: 1 },
}));
