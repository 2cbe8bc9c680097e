import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BarGauge } from '@/components/BarGauge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { navigateBack } from '@/components/navigateBack';
import { Notice } from '@/components/Notice';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { WrapRow } from '@/components/WrapRow';
import type { BatchSummary } from '@/domain/photos/batchImport';
import { IMPORT_FAILURE_TEXTS } from '@/domain/photos/sourceFile';
import { formatCount } from '@/domain/units/formatMeasurement';

interface BatchSummaryViewProps {
  summary: BatchSummary;
  fileCount: number;
  onRetry(): void;
}

function describeRemainder(skippedCount: number, failureCount: number): string {
  if (skippedCount > 0) return `You stopped with ${formatCount(skippedCount, 'photo')} to go.`;
  return failureCount > 0
    ? `${formatCount(failureCount, 'file')} couldn’t be added.`
    : 'They’re all in your gallery.';
}

export function BatchSummaryView({ summary, fileCount, onRetry }: BatchSummaryViewProps): ReactElement {
  const { importedCount, failures, retryableFiles } = summary;
  const skippedCount = fileCount - importedCount - failures.length;
  const failuresByCause = groupBy(failures, 'failure');

  return (
    <ScreenScrollView>
      <Card>
        <View accessible role="status">
          <Text variant="title">
            {importedCount} of {fileCount} imported
          </Text>
          <Text color="textSecondary">{describeRemainder(skippedCount, failures.length)}</Text>
        </View>
        <BarGauge label="Photos imported" fraction={importedCount / fileCount} />
      </Card>
      {Object.entries(IMPORT_FAILURE_TEXTS).map(
        ([cause, texts]) =>
          failuresByCause[cause] && (
            <Card key={cause}>
              <Notice icon="alert-circle-outline" tone="error" {...texts} />
              {failuresByCause[cause].map(({ file }) => (
                <ListRow key={file.uri} icon="document-outline" title={file.fileName} />
              ))}
            </Card>
          ),
      )}
      <WrapRow>
        {retryableFiles.length > 0 && (
          <Button
            label={skippedCount > 0 ? 'Import the rest' : 'Try again'}
            variant="tonal"
            onPress={onRetry}
          />
        )}
        <Button label="Done" onPress={navigateBack} />
      </WrapRow>
    </ScreenScrollView>
  );
}
