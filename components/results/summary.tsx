import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslate } from '@/contexts/settings';
import { useStudy } from '@/contexts/study';
import type { Answer } from '@/lib/report/answer';
import { describeRun, SEPARATOR } from '@/lib/report/describe';
import { MONO_WIDTH, space, text, TIGHT_FONT_SCALE } from '@/lib/theme';
import { useAnnouncement } from '../ui/announcement';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** Closed, it shows the answers that fit on one line, each whole. A long one is set smaller. */
function Answers({ answers, isOpen }: { answers: Answer[]; isOpen: boolean }): ReactNode {
  const scale = Math.min(useWindowDimensions().fontScale, TIGHT_FONT_SCALE);
  const [width, setWidth] = useState(Infinity);
  const [{ name: firstName, rest: firstRest }] = answers;
  const fits = (variant: 'answer' | 'figure', characters: number): boolean =>
    (characters + 1) * text[variant].fontSize * MONO_WIDTH * scale <= width;
  const variant = fits('answer', firstName.length + firstRest.length) ? 'answer' : 'figure';
  const lines = fits(variant, firstRest.length) ? 1 : 2;
  const look = { variant, maxFontSizeMultiplier: TIGHT_FONT_SCALE } as const;
  return (
    <View
      testID="answer"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.answers, !isOpen && { maxHeight: lines * text.answer.lineHeight * scale }]}
    >
      {answers.map(({ name, rest }, i) => (
        <View key={name} style={styles.answer}>
          <Text {...look} numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text {...look} style={styles.rest}>
            {i < answers.length - 1 ? `${rest} ` : rest}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface Props {
  isOpen: boolean;
  /** A panel needs the room: only the answer and its verdict are shown. */
  isBrief: boolean;
  onToggle: () => void;
}

/** The answer, whether it can be trusted, and how it was computed. A tap shows what does not fit. */
export const Summary = memo(function Summary({ isOpen, isBrief, onToggle }: Props): ReactNode {
  const t = useTranslate();
  const { runs, checks } = useStudy();
  const [[run], [check]] = [runs, checks];
  const { answers, status, method, verdict, errors, notes } = useMemo(
    () => describeRun(run, check, t),
    [run, check, t],
  );
  useAnnouncement(verdict?.words ?? '');
  return (
    <Touchable
      testID="summary"
      aria-expanded={isOpen}
      accessibilityHint={t('results.details')}
      onPress={onToggle}
      style={styles.summary}
    >
      <View style={styles.top}>
        <Answers answers={answers} isOpen={isOpen} />
        <View style={styles.signs}>
          {verdict?.isSound && (
            <View testID="verdict-sound" role="img" aria-label={verdict.words}>
              <Icon name="check-circle" tone="success" scale="smallIcon" />
            </View>
          )}
          {verdict?.isSound === false && <Icon name="alert-circle" tone="error" scale="smallIcon" />}
        </View>
        <View style={styles.signs}>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="quiet" scale="smallIcon" />
        </View>
      </View>
      <View testID="status">
        {!(isBrief && verdict?.isSound === false) && (
          <Text variant="note" tone="quiet" numberOfLines={isOpen ? undefined : 1}>
            <Text variant="note" tone={run.status === 'stopped' ? 'error' : 'quiet'}>
              {status}
            </Text>
            {SEPARATOR + method}
          </Text>
        )}
        {verdict && (!verdict.isSound || isOpen) && (
          <Text
            testID={verdict.isSound ? undefined : 'verdict-off'}
            variant="note"
            numberOfLines={isBrief ? 2 : undefined}
          >
            {verdict.words}
          </Text>
        )}
      </View>
      <View style={styles.errors}>
        {!isBrief &&
          errors.map(({ id, label, value }) => (
            <Text key={id} variant="note" tone="quiet">
              {label}{' '}
              <Text testID={id} variant="figure">
                {value}
              </Text>
            </Text>
          ))}
      </View>
      {!isBrief &&
        notes.map((note) => (
          <Text key={note} variant="note">
            {note}
          </Text>
        ))}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  summary: { justifyContent: 'flex-start', paddingHorizontal: space.l, paddingTop: space.xs },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  answers: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, overflow: 'hidden' },
  answer: { flexDirection: 'row', maxWidth: '100%' },
  name: { flexShrink: 1000, minWidth: space.s, lineHeight: text.answer.lineHeight },
  rest: { flexShrink: 1, lineHeight: text.answer.lineHeight },
  signs: { height: text.answer.lineHeight, justifyContent: 'center' },
  errors: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l },
});
