import { memo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useHandler } from '@/contexts/handler';
import { useTranslate } from '@/contexts/settings';
import { themedStyles } from '@/contexts/theme';
import { TYPED_FUNCTION_NAMES } from '@/lib/expression/functions';
import { radius, size, space, TIGHT_FONT_SCALE } from '@/lib/theme';
import { Text } from '../ui/text';
import { Touchable, type TouchableProps } from '../ui/touchable';
import type { Insert } from '../ui/typing';

const MAIN_ROWS = [[...'12345()'], [...'67890.^'], [..."'=+-*/"]];
const MAIN_ROW = [..."'=+-*/^().1234567890"];
const SIGNS = [...',|<>√#'];
const GREEK = [...'παβγδεζηθκλμνξρστφχψωΔΩ'];
const USUAL_FUNCTIONS = ['sin', 'cos', 'exp', 'ln', 'sqrt', 'abs', 'tan', 'step', 'if'];
const FUNCTIONS = [...new Set([...USUAL_FUNCTIONS, ...TYPED_FUNCTION_NAMES])];

interface KeyProps extends TouchableProps {
  face: string;
  kind: 'plain' | 'tinted' | 'chosen';
}

function Key({ face, kind, ...props }: KeyProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={face} tabIndex={-1} {...props} style={[styles.key, props.style]}>
      <View style={[styles.cap, styles[kind]]}>
        <Text
          variant="equation"
          tone={kind === 'chosen' ? 'onChosen' : 'ink'}
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        >
          {face}
        </Text>
      </View>
    </Touchable>
  );
}

const TypingKey = memo(function TypingKey({
  text,
  isName,
  onType,
}: {
  text: string;
  isName: boolean;
  onType: Insert;
}): ReactNode {
  return (
    <Key
      testID={`key-${text}`}
      face={text === '-' ? '−' : text}
      kind={/^[\d.]$/.test(text) || isName ? 'plain' : 'tinted'}
      onPress={() => onType(FUNCTIONS.includes(text) && !isName ? `${text}(` : text)}
    />
  );
});

interface Props extends PropsWithChildren {
  insert: Insert;
  /** The problem's own. */
  names: string[];
  isOneRow: boolean;
}

/** What a phone's letter keyboard hides in its other layers. `children` stand after the last key. */
export function MathsKeys({ insert, names, isOneRow, children }: Props): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const [showsMore, setShowsMore] = useState(false);

  const type = useHandler((text: string) => {
    insert(text);
    setShowsMore(false);
  });
  const keyOf = (text: string): ReactNode => (
    <TypingKey key={text} text={text} isName={names.includes(text)} onType={type} />
  );
  const others = (keys: string[]): string[] => keys.filter((key) => !names.includes(key));
  const moreRows = [[...names, ...SIGNS], others(GREEK), others(FUNCTIONS)];
  const rows = showsMore ? (isOneRow ? [moreRows.flat()] : moreRows) : isOneRow ? [MAIN_ROW] : MAIN_ROWS;

  return (
    <View testID="maths-keys" role="toolbar" aria-label={t('keys.title')} style={styles.keys}>
      {rows.map((row, i) => (
        <View key={`${showsMore} ${i}`} style={styles.row}>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.filled}
            style={styles.scroller}
          >
            {row.map(keyOf)}
          </ScrollView>
          {i === rows.length - 1 && (
            <Key
              testID="key-more"
              face={showsMore ? '123' : 'fα'}
              aria-label={t(showsMore ? 'keys.digits' : 'keys.more')}
              kind="chosen"
              onPress={() => setShowsMore(!showsMore)}
              style={isOneRow ? styles.switch : styles.switchInGrid}
            />
          )}
          {i === rows.length - 1 && children}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  keys: { paddingHorizontal: space.hair, backgroundColor: colors.rule },
  row: { flexDirection: 'row' },
  scroller: { flex: 1 },
  filled: { flexGrow: 1 },
  key: { flexGrow: 1, padding: space.hair },
  switch: { flexGrow: 0 },
  switchInGrid: { flexGrow: 0, minWidth: `${100 / MAIN_ROWS[0].length}%` },
  cap: {
    height: size.target - 2 * space.hair,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.key,
  },
  plain: { backgroundColor: colors.surface },
  tinted: { backgroundColor: colors.ground },
  chosen: { backgroundColor: colors.chosen },
}));
