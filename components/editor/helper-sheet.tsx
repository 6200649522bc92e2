import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useState, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useAsk, type Question } from '@/contexts/dialogs';
import { useEditor } from '@/contexts/editor';
import { useTranslate } from '@/contexts/settings';
import { useTapShield } from '@/contexts/tap-shield';
import { themedStyles } from '@/contexts/theme';
import { derivativeLabel, legendOf, rewriteHigherOrder } from '@/lib/problem/higher-order';
import { MAX_EQUATIONS } from '@/lib/problem/input';
import { radius, size, space } from '@/lib/theme';
import { Button } from '../ui/button';
import { Chip, ChipGroup } from '../ui/chip';
import { Form } from '../ui/form';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { Messages } from './messages';

const ORDERS = Array.from({ length: MAX_EQUATIONS }, (_, k) => k + 1);

const REPLACE: Question = {
  title: 'helper.replaceTitle',
  message: 'editor.discardMessage',
  choices: ['helper.replace'],
};

interface Props {
  /** There is room for the field alone, so the buttons scroll with it. */
  isTiny: boolean;
  onClose: () => void;
}

/** Rewrites one equation of order n as n first-order lines. It covers the form until Apply or Cancel. */
export function HelperSheet({ isTiny, onClose }: Props): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const ask = useAsk();
  const { shield } = useTapShield();
  const { outline, isUnsaved, applyRewriting } = useEditor();
  const [order, setOrder] = useState(2);
  const [text, setText] = useState('');
  const { equations, errors, readings, bracketedOrders } = rewriteHigherOrder(order, text);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => (onClose(), true));
      return () => listener.remove();
    }, [onClose]),
  );

  function close(): void {
    shield();
    onClose();
  }

  async function apply(): Promise<void> {
    if (!equations || (isUnsaved && outline.statements.length > 0 && !(await ask(REPLACE)))) return;
    shield();
    // The sheet stands while up to nine new fields are built.
    startTransition(() => {
      applyRewriting(equations);
      onClose();
    });
  }

  const buttons = (
    <View style={[styles.buttons, !isTiny && styles.bar]}>
      <Button testID="helper-cancel" label={t('common.cancel')} onPress={close} />
      <Button
        testID="helper-use"
        kind="main"
        label={t('helper.apply')}
        disabled={!equations}
        onPress={apply}
        style={styles.wide}
      />
    </View>
  );
  return (
    <View style={[styles.scrim, isTiny && styles.flush]}>
      <View testID="helper-sheet" role="dialog" aria-label={t('helper.open')} style={styles.sheet}>
        <Form>
          <Text role="heading" variant="title">
            {t('helper.open')}
          </Text>
          <ChipGroup label={t('helper.order')}>
            {ORDERS.map((choice) => (
              <Chip
                key={choice}
                testID={`order-${choice}`}
                label={`${choice}`}
                isOn={choice === order}
                onPress={() => setOrder(choice)}
              />
            ))}
          </ChipGroup>
          <TextField
            testID="helper-right-side"
            label={t('helper.rightSide', { derivative: derivativeLabel(order) })}
            value={text}
            isInvalid={text !== '' && !equations}
            onChangeText={setText}
          >
            <Messages
              errors={text === '' ? [] : errors}
              readings={readings}
              onDefine={(definition) => setText(`${text}, ${definition}`)}
            />
            {bracketedOrders.map((bracketed) => (
              <Text key={bracketed} variant="note">
                {t('helper.bracketed', { order: bracketed })}
              </Text>
            ))}
            <Text variant="note" tone="quiet">
              {t('helper.hint')}
            </Text>
          </TextField>
          {equations && (
            <View testID="helper-preview">
              <Text variant="figure" tone="quiet">
                {legendOf(order)}
              </Text>
              <Text variant="equation">{equations.join('\n')}</Text>
            </View>
          )}
          {isTiny && buttons}
        </Form>
        {!isTiny && buttons}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    paddingTop: space.m,
    backgroundColor: colors.scrim,
  },
  flush: { paddingTop: 0 },
  sheet: {
    flex: 1,
    width: '100%',
    maxWidth: size.readingWidth,
    overflow: 'hidden',
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'row', gap: space.s },
  bar: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopWidth: size.border,
    borderColor: colors.rule,
  },
  wide: { flex: 1 },
}));
