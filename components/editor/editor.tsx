import { useNavigation } from 'expo-router';
import { memo, startTransition, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor, useOpenDraft } from '@/contexts/editor';
import { useHandler } from '@/contexts/handler';
import { useTranslate } from '@/contexts/settings';
import { keepsFocus } from '@/lib/platform/focus';
import { draftOf } from '@/lib/problem/draft';
import { NEW_PROBLEM } from '@/lib/problem/input';
import { Button } from '../ui/button';
import { Deferred } from '../ui/deferred';
import { Screen } from '../ui/screen';
import { useTabBarStyle } from '../ui/tab-options';
import { useInsert } from '../ui/typing';
import { HelperSheet } from './helper-sheet';
import { useKeyboardRoom } from './keyboard-room';
import { MathsKeys } from './maths-keys';
import { ProblemForm } from './problem-form';
import { SolveBar, SolveButton } from './solve-bar';
import { useSolve } from './use-solve';

const HELPER_NAMES = ['y', 'x', 't'];

export const Editor = memo(function Editor(): ReactNode {
  const t = useTranslate();
  const { title, serial, outline } = useEditor();
  const open = useOpenDraft();
  const solve = useSolve();
  const insert = useInsert();
  const { isOneRow, isShort, isTiny, paddingBottom } = useKeyboardRoom();
  // The helper belongs to the problem that it was opened on.
  const [helpedSerial, setHelpedSerial] = useState<number | null>(null);
  const isHelping = helpedSerial === serial;
  const openHelper = useHandler(() => startTransition(() => setHelpedSerial(serial)));

  const navigation = useNavigation();
  const tabBarStyle = useTabBarStyle(isShort);
  useEffect(() => navigation.setOptions({ tabBarStyle }), [navigation, tabBarStyle]);

  return (
    <Screen
      title={title || t('editor.untitled')}
      hidesBar={isShort}
      bar={
        <Button
          testID="new"
          kind="onBoard"
          icon="plus"
          label={t('editor.new')}
          onPress={() => open(draftOf(NEW_PROBLEM))}
        />
      }
    >
      <View {...keepsFocus} style={[styles.fill, { paddingBottom }]}>
        <View style={styles.fill}>
          <View aria-hidden={isHelping} style={styles.fill}>
            <Deferred key={serial}>
              <ProblemForm onOpenHelper={openHelper} />
            </Deferred>
          </View>
          {isHelping && <HelperSheet isTiny={isTiny} onClose={() => setHelpedSerial(null)} />}
        </View>
        {!isHelping && !isTiny && <SolveBar onSolve={solve} />}
        {insert && (
          <Deferred>
            <MathsKeys
              insert={insert}
              names={isHelping ? HELPER_NAMES : [...outline.vocabulary.names]}
              isOneRow={isOneRow}
            >
              {isTiny && !isHelping && <SolveButton isKey onPress={solve} />}
            </MathsKeys>
          </Deferred>
        )}
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
