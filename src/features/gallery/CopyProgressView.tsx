import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarGauge } from '@/components/BarGauge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme';

import { PrintsIllustration } from './PrintsIllustration';

interface CopyProgressViewProps {
  title: string;
  message: string;
  /** The completed share, 0–1. */
  fraction: number;
  stopLabel: string;
  onStop(): void;
}

/** The progress of an import, a backup or a restore. It keeps the screen on, since a locked phone suspends the app. */
export function CopyProgressView({
  title,
  message,
  fraction,
  stopLabel,
  onStop,
}: CopyProgressViewProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <EmptyState illustration={<PrintsIllustration />} title={title} message={message}>
      <View style={styles.controls}>
        <BarGauge label={title} fraction={fraction} />
        <Text variant="caption" color="textSecondary" align="center">
          Please keep Longlight open.
        </Text>
        <Button label={stopLabel} variant="tonal" onPress={onStop} style={styles.stopButton} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, width: 256 },
  stopButton: { alignSelf: 'center', minWidth: 140, marginTop: SPACING.sm },
});
