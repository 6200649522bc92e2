import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View, type TextInput } from 'react-native';
import { useOpenDialog, type OpenDialog } from '@/contexts/dialogs';
import { useTranslate } from '@/contexts/settings';
import { themedStyles } from '@/contexts/theme';
import { MAX_TITLE_LENGTH, readTitle } from '@/lib/problem/title';
import { radius, size, space } from '@/lib/theme';
import { Button } from './button';
import { FieldNote } from './field-note';
import { TapShield } from './tap-shield';
import { Text } from './text';
import { TextField } from './text-field';

function Dialog({ title, message, problemTitle, choices, choiceOnReturn, close }: OpenDialog): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const [typed, setTyped] = useState(problemTitle ?? '');
  const asksTitle = problemTitle !== undefined;
  const validTitle = asksTitle ? readTitle(typed) : '';
  const isInvalid = validTitle === null && typed !== '';
  const safeChoice = validTitle ? choiceOnReturn?.(validTitle) : null;
  const field = useRef<TextInput>(null);
  const cancel = useRef<View>(null);
  const choose = (choice: OpenDialog['title']): void => {
    if (validTitle !== null) close({ choice, problemTitle: validTitle });
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      // `autoFocus` would select nothing on iOS, and come too early for Android's keyboard.
      // Without a field, a browser would hand the focus, and so Return, to the first choice.
      onShow={() => (field.current ?? cancel.current)?.focus()}
      onRequestClose={() => close(null)}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centred}>
          <View testID="dialog" style={styles.dialog}>
            <Text role="heading" variant="title">
              {t(title)}
            </Text>
            {message && <Text>{t(message)}</Text>}
            {asksTitle && (
              <TextField
                ref={field}
                testID="title"
                label={t('save.title')}
                isProse
                selectTextOnFocus
                value={typed}
                isInvalid={isInvalid}
                onChangeText={setTyped}
                onSubmitEditing={() => safeChoice && choose(safeChoice)}
              >
                <FieldNote isError={isInvalid}>{t('save.titleRule', { limit: MAX_TITLE_LENGTH })}</FieldNote>
              </TextField>
            )}
            <View style={styles.buttons}>
              {choices.map((choice, i) => (
                <Button
                  key={choice}
                  testID={`dialog-choice-${i}`}
                  kind={choice === (safeChoice ?? choices[0]) ? 'main' : 'second'}
                  label={t(choice)}
                  disabled={validTitle === null}
                  onPress={() => choose(choice)}
                />
              ))}
              <Button
                ref={cancel}
                testID="dialog-cancel"
                kind="bare"
                label={t('common.cancel')}
                onPress={() => close(null)}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

export function DialogHost(): ReactNode {
  const { dialog } = useOpenDialog();
  return dialog && <Dialog {...dialog} />;
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.l },
  dialog: {
    width: '100%',
    maxWidth: size.dialogWidth,
    gap: space.l,
    padding: space.xl,
    borderRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  buttons: { gap: space.s },
}));
