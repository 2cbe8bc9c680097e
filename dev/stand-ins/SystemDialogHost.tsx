import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { SPACING } from '@/theme';

import type { SystemUiStandIn } from './systemUiStandIn';

/** Draws what a phone shows as a system dialog or share sheet. */
export function SystemDialogHost({ systemUi }: { systemUi: SystemUiStandIn }): ReactElement | null {
  const { dialog } = useStore(systemUi.dialogStore);
  if (!dialog) return null;

  return (
    <View testID="system-dialog" role="alertdialog" aria-label={dialog.title} style={styles.backdrop}>
      <Card style={styles.dialog}>
        <Text variant="heading">{dialog.title}</Text>
        <ScrollView tabIndex={0}>
          <Text selectable>{dialog.message}</Text>
        </ScrollView>
        <View style={styles.buttons}>
          {dialog.buttons.map((button) => (
            <TextButton key={button.label} {...button} />
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: 'rgba(0, 0, 0, 0.55)',
  },
  dialog: { maxHeight: '80%' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACING.xl },
});
