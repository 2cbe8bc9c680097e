import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarGauge } from '@/components/BarGauge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SPACING } from '@/theme';

import { PrintsIllustration } from '../gallery/PrintsIllustration';
import type { BatchProgress } from './useBatchImport';

interface BatchProgressViewProps {
  progress: BatchProgress;
  onCancel(): void;
}

export function BatchProgressView({ progress, onCancel }: BatchProgressViewProps): ReactElement {
  const { file, fileIndex, fileCount } = progress;
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<PrintsIllustration />}
        title={`Importing ${fileIndex + 1} of ${fileCount}`}
        message={file.fileName}
      >
        <View style={styles.controls}>
          <BarGauge label="Import progress" fraction={fileIndex / fileCount} />
          <Button label="Cancel" variant="tonal" onPress={onCancel} style={styles.cancelButton} />
        </View>
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xl, width: 256 },
  cancelButton: { alignSelf: 'center', minWidth: 140 },
});
