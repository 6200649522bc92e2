import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useOpenDialog, type OpenDialog } from '@/contexts/dialogs';
import { useTranslate } from '@/contexts/settings';
import { themedStyles } from '@/contexts/theme';
import { MAX_TITLE_LENGTH, readTitle } from '@/lib/problem/title';
import { radius, size, space } from '@/lib/theme';
import { Button } from './button';
import { Text } from './text';
import { TextField } from './text-field';

function Dialog({ title, message, problemTitle, choices, close }: OpenDialog): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const [typed, setTyped] = useState(problemTitle ?? '');
  const asksTitle = problemTitle !== undefined;
  const validTitle = asksTitle ? readTitle(typed) : '';
  const isInvalid = validTitle === null && typed !== '';
  const choose = (choice: OpenDialog['title']): void => {
    if (validTitle !== null) close({ choice, problemTitle: validTitle });
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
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
                testID="title"
                label={t('save.title')}
                isProse
                autoFocus
                selectTextOnFocus
                value={typed}
                isInvalid={isInvalid}
                onChangeText={setTyped}
                onSubmitEditing={() => choose(choices[0])}
              >
                <Text variant="note" tone={isInvalid ? 'error' : 'quiet'}>
                  {t('save.titleRule', { limit: MAX_TITLE_LENGTH })}
                </Text>
              </TextField>
            )}
            <View style={styles.buttons}>
              {choices.map((choice, i) => (
                <Button
                  key={choice}
                  testID={`dialog-choice-${i}`}
                  kind={i === 0 ? 'main' : 'second'}
                  label={t(choice)}
                  disabled={validTitle === null}
                  onPress={() => choose(choice)}
                />
              ))}
              <Button
                testID="dialog-cancel"
                kind="bare"
                label={t('common.cancel')}
                onPress={() => close(null)}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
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
