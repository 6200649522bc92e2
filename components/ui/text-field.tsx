import { use, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { themedStyles, useColors } from '@/contexts/theme';
import { textBoxStyle } from '@/lib/platform/styles';
import { radius, size, space, text } from '@/lib/theme';
import { FocusContext } from './form';
import { LineNumbers, useGutterWidth } from './line-numbers';
import { Text } from './text';
import { useTypingTarget } from './typing';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** What stands beside the box says it already. A screen reader still hears it. */
  isLabelHidden?: boolean;
  isInvalid?: boolean;
  /** Chalk on a board, for the equations. */
  onBoard?: boolean;
  /** Ordinary words, which a keyboard may correct. */
  isProse?: boolean;
  /** Smaller type, so that a long number fits in a short box. */
  isCompact?: boolean;
  /** Messages under the box. */
  children?: ReactNode;
}

// Number pads lack signs and letters, and corrections would rewrite names.
const MATHS: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
  smartInsertDelete: false,
};

export function TextField({
  label,
  isLabelHidden,
  isInvalid,
  onBoard,
  isProse,
  isCompact,
  children,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const field = useRef<View>(null);
  const tellForm = use(FocusContext);
  const [isFocused, setFocused] = useState(false);
  const typing = useTypingTarget(isFocused && !isProse && !props.readOnly, props);
  const gutter = useGutterWidth(props.value ?? '');
  // iOS tints the cursor with this colour and thins it behind the text; Android paints it there as it is.
  const boardSelection = Platform.OS === 'android' ? colors.chalkWash : colors.chalk;
  return (
    <View ref={field} style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          disableFullscreenUI
          placeholderTextColor={onBoard ? colors.onBoardQuiet : colors.quiet}
          cursorColor={onBoard ? colors.chalk : colors.ink}
          selectionColor={onBoard ? boardSelection : undefined}
          selectionHandleColor={onBoard ? colors.chalk : undefined}
          {...(!isProse && MATHS)}
          {...props}
          {...typing}
          onFocus={(event) => {
            setFocused(true);
            tellForm(field.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            tellForm(null);
            onBlur?.(event);
          }}
          style={[
            styles.box,
            textBoxStyle,
            isProse && styles.prose,
            isCompact && styles.compact,
            props.multiline && styles.lines,
            onBoard && [styles.board, styles.boardInsets],
            props.multiline && { paddingLeft: gutter },
            props.readOnly && styles.readOnly,
            isFocused && (onBoard ? styles.focusedBoard : styles.focused),
            isInvalid && styles.invalid,
          ]}
        />
        {props.multiline && !!props.value && (
          <View aria-hidden style={[styles.numbers, onBoard && styles.boardInsets]}>
            <LineNumbers value={props.value} tone={onBoard ? 'onBoardQuiet' : 'quiet'} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  box: {
    ...text.input,
    width: '100%',
    minHeight: size.target,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.box,
    borderWidth: size.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.ink,
  },
  compact: { fontSize: text.figure.fontSize, paddingHorizontal: space.s },
  prose: { fontFamily: text.body.fontFamily },
  lines: { ...text.equation, textAlignVertical: 'top' },
  board: {
    minHeight: size.equationBoard,
    borderColor: colors.boardRaised,
    backgroundColor: colors.board,
    color: colors.onBoard,
  },
  boardInsets: { paddingVertical: space.m, borderWidth: size.focusBorder },
  // The same insets as the box, so that its copy of the text wraps alike.
  numbers: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    overflow: 'hidden',
    paddingRight: space.m,
    paddingVertical: space.s,
    borderWidth: size.border,
    borderColor: colors.clear,
  },
  readOnly: { borderColor: colors.rule, backgroundColor: colors.fill },
  focused: { borderColor: colors.ink, boxShadow: `0 0 0 ${size.border}px ${colors.ink}` },
  focusedBoard: { borderColor: colors.chalk },
  invalid: { borderColor: colors.error },
}));
