import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useEditor } from '@/contexts/editor';
import { useSolver } from '@/contexts/run';
import { useTranslate } from '@/contexts/settings';
import { themedStyles } from '@/contexts/theme';
import { canBeSaved } from '@/lib/problem/draft';
import { radius, size, space } from '@/lib/theme';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { fieldLabel } from './field-labels';

export function SolveButton({ onPress, isKey }: { onPress: () => void; isKey?: boolean }): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { errors } = useEditor();
  // Among the keys there is no room to say what is wrong; the bar that comes back says it.
  if (isKey && errors.length > 0)
    return (
      <Button
        testID="hide-keyboard"
        icon="chevron-down"
        iconOnly
        label={t('keys.hide')}
        onPress={() => Keyboard.dismiss()}
      />
    );
  return (
    <Button
      testID="solve"
      kind="main"
      label={t('editor.solve')}
      disabled={errors.length > 0}
      onPress={onPress}
      icon={isKey ? 'play' : undefined}
      iconOnly={isKey}
      style={!isKey && styles.wide}
    />
  );
}

/** Why Solve is disabled, for the field may be out of view. */
function Obstacle(): ReactNode {
  const t = useTranslate();
  const editor = useEditor();
  const [error] = editor.errors;
  if (!error) return null;
  const { field, line, messageKey, params } = error;
  const isEmpty = messageKey === 'error.noEquation';
  const place = field === 'equations' ? t('editor.line', { line }) : fieldLabel(field, editor, t);
  const message = t(messageKey, params);
  return (
    <Text testID="obstacle" variant="note" tone={isEmpty ? 'quiet' : 'error'} numberOfLines={1}>
      {isEmpty ? message : t('editor.obstacle', { place, message })}
    </Text>
  );
}

export function SolveBar({ onSolve }: { onSolve: () => void }): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { errors, save } = useEditor();
  const { progress, cancel } = useSolver();
  const percent = Math.floor(100 * (progress ?? 0));
  const progressText = t('editor.solving', { percent });
  // Cancel takes Save's place and not Solve's, so that a double tap on Solve cancels nothing.
  return (
    <View style={styles.bar}>
      <Obstacle />
      {progress === null ? (
        <View key="idle" style={styles.buttons}>
          <Button testID="save" label={t('save.save')} disabled={!canBeSaved(errors)} onPress={save} />
          <SolveButton onPress={onSolve} />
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
