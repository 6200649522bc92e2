import { router, useNavigation } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useOpenDialog } from '@/contexts/dialogs';
import { useEditor } from '@/contexts/editor';
import { useSolver } from '@/contexts/run';
import { useSettings } from '@/contexts/settings';
import { themedStyles } from '@/contexts/theme';
import { useShowToast } from '@/contexts/toasts';
import { canBeSaved } from '@/lib/problem/draft';
import { radius, size, space } from '@/lib/theme';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { fieldLabel } from './field-labels';

const showResults = (): void => router.navigate('/results');

export function SolveBar(): ReactNode {
  const styles = useStyles();
  const { settings, t } = useSettings();
  const { input, title, errors, save } = useEditor();
  const { progress, start, cancel } = useSolver();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { dialog } = useOpenDialog();
  const isAsking = useRef(false);
  useEffect(() => {
    isAsking.current = dialog !== null;
  }, [dialog]);

  async function solve(): Promise<void> {
    Keyboard.dismiss();
    if (!(await start(input, title, settings))) return;
    // Someone who has moved on during a long run is told, not pulled back.
    if (navigation.isFocused() && !isAsking.current) showResults();
    else showToast({ message: 'results.ready', action: { label: 'results.show', run: showResults } });
  }

  const percent = Math.floor(100 * (progress ?? 0));
  const progressText = t('editor.solving', { percent });
  const [firstError] = errors;
  // Cancel takes Save's place and not Solve's, so that a double tap on Solve cancels nothing.
  return (
    <View style={styles.bar}>
      {firstError && firstError.field !== 'equations' && (
        <Text variant="note" tone="error" numberOfLines={1}>
          {t('editor.fixField', { field: fieldLabel(firstError.field, input, t) })}
        </Text>
      )}
      {progress === null ? (
        <View key="idle" style={styles.buttons}>
          <Button testID="save" label={t('save.save')} disabled={!canBeSaved(errors)} onPress={save} />
          <Button
            testID="solve"
            kind="main"
            label={t('editor.solve')}
            disabled={errors.length > 0}
            onPress={solve}
            style={styles.wide}
          />
        </View>
      ) : (
        <View key="running" style={styles.buttons}>
          <Button testID="cancel" label={t('common.cancel')} onPress={cancel} />
          <View role="progressbar" aria-label={progressText} aria-valuenow={percent} style={styles.progress}>
            <Text variant="label">{progressText}</Text>
            <View style={styles.groove}>
              <View style={[styles.done, { width: `${percent}%` }]} />
            </View>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopWidth: size.border,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'row', gap: space.s },
  wide: { flex: 1 },
  progress: { flex: 1, justifyContent: 'center', gap: space.xs, paddingLeft: space.s },
  groove: { height: space.s, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.fill },
  done: { height: '100%', backgroundColor: colors.chosen },
}));
