import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAsk } from '@/contexts/dialogs';
import { useEditor } from '@/contexts/editor';
import { useTranslate } from '@/contexts/settings';
import { useTapShield } from '@/contexts/tap-shield';
import { themedStyles } from '@/contexts/theme';
import { derivativeLabel, rewriteHigherOrder } from '@/lib/problem/higher-order';
import { filledLines } from '@/lib/problem/lines';
import { MAX_EQUATIONS } from '@/lib/problem/input';
import { radius, size, space } from '@/lib/theme';
import { Button } from '../ui/button';
import { Chip, ChipGroup } from '../ui/chip';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { Touchable } from '../ui/touchable';
import { Messages } from './messages';

const ORDERS = Array.from({ length: MAX_EQUATIONS }, (_, k) => k + 1);

export function HigherOrderHelper(): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const ask = useAsk();
  const { shield } = useTapShield();
  const { input, isUnsaved, editEquations } = useEditor();
  const [isOpen, setOpen] = useState(false);
  const [order, setOrder] = useState(2);
  const [text, setText] = useState('');
  const { equations, errors, readings, bracketedOrders } = rewriteHigherOrder(order, text);

  async function apply(lines: string[]): Promise<void> {
    const wouldLoseText = isUnsaved && filledLines(input.equations).length > 0;
    if (
      wouldLoseText &&
      !(await ask({
        title: 'helper.replaceTitle',
        message: 'editor.discardMessage',
        choices: ['helper.replace'],
      }))
    )
      return;
    shield();
    editEquations(lines);
    setOpen(false);
  }

  return (
    <View style={styles.helper}>
      <Touchable
        testID="helper"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.opener}
      >
        <Text variant="label" style={styles.openerLabel}>
          {t('helper.open')}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} scale="smallIcon" />
      </Touchable>
      {isOpen && (
        <View style={styles.panel}>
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
            <Messages errors={text === '' ? [] : errors} readings={readings} />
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
                {equations.map((_, k) => `y${k + 1}\u00a0=\u00a0${derivativeLabel(k)}`).join(',  ')}
              </Text>
              <Text variant="equation">{equations.join('\n')}</Text>
            </View>
          )}
          <Button
            testID="helper-use"
            label={t('helper.use')}
            disabled={!equations}
            onPress={() => equations && apply(equations)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  helper: { borderRadius: radius.box, borderWidth: size.border, borderColor: colors.rule },
  opener: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.m },
  openerLabel: { flex: 1 },
  panel: { gap: space.m, padding: space.m, paddingTop: 0 },
}));
