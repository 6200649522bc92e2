import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { FieldNote } from '../../ui/field-note';

export function PanelRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

/** Why the last thing that was asked for could not be done. */
export function PanelFault({ message }: { message: string | null }): ReactNode {
  if (!message) return null;
  return (
    <View style={styles.fault}>
      <FieldNote testID="tool-fault" isError>
        {message}
      </FieldNote>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.l },
  fault: { paddingHorizontal: space.l },
});
