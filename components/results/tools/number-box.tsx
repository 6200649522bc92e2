import { useRef, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslate } from '@/contexts/settings';
import { useEquations } from '@/contexts/study';
import { numberIn } from '@/lib/problem/prepare';
import { TextField } from '../../ui/text-field';

interface Props {
  testID: string;
  label: string;
  /** What it shows while nothing is being typed. */
  value: string;
  onNumber: (value: number) => void;
  /** Hears why typed text is no number. The text stays, to be corrected. */
  onFault: (message: string) => void;
  onFocus?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A field that acts on Enter, or on being left with new text. It takes expressions, as the editor's fields do. */
export function NumberBox({ testID, label, value, onNumber, onFault, onFocus, style }: Props): ReactNode {
  const t = useTranslate();
  const equations = useEquations();
  const [typed, setTyped] = useState<string | null>(null);
  // Enter is followed by a blur, which must not act again.
  const isNew = useRef(false);

  function act(): void {
    isNew.current = false;
    const number = numberIn(typed ?? value, equations());
    if (typeof number !== 'number') return onFault(t(number.messageKey, number.params));
    setTyped(null);
    onNumber(number);
  }

  return (
    <View style={style}>
      <TextField
        testID={testID}
        isCompact
        isLabelHidden
        label={label}
        value={typed ?? value}
        selectTextOnFocus
        returnKeyType="go"
        onChangeText={(text) => {
          isNew.current = true;
          setTyped(text);
        }}
        onSubmitEditing={act}
        onFocus={onFocus}
        onBlur={() => isNew.current && act()}
      />
    </View>
  );
}
