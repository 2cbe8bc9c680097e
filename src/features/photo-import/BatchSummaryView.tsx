import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { navigateBack } from '@/components/navigateBack';
import { Notice } from '@/components/Notice';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import type { BatchSummary } from '@/domain/photos/batchImport';
import { IMPORT_FAILURE_TEXTS } from '@/domain/photos/sourceFile';
import { formatCount } from '@/domain/units/formatMeasurement';

interface BatchSummaryViewProps {
  summary: BatchSummary;
  fileCount: number;
  onRetry(): void;
}

export function BatchSummaryView({ summary, fileCount, onRetry }: BatchSummaryViewProps): ReactElement {
  const { importedCount, failures, retryableFiles } = summary;
  const skippedCount = fileCount - importedCount - failures.length;
  const failuresByCause = groupBy(failures, 'failure');

  function describeRemainder(): string {
    if (skippedCount > 0) return `You stopped with ${formatCount(skippedCount, 'photo')} to go.`;
    return failures.length > 0
      ? `${formatCount(failures.length, 'file')} couldn’t be added.`
      : 'They’re all in your gallery.';
  }

  return (
    <ScreenScrollView>
      <EmptyState
        icon={importedCount > 0 ? 'checkmark' : 'alert'}
        title={`${importedCount} of ${fileCount} imported`}
        message={describeRemainder()}
      >
        {retryableFiles.length > 0 && (
          <Button
            label={skippedCount > 0 ? 'Import the rest' : 'Try again'}
            variant="tonal"
            onPress={onRetry}
          />
        )}
        <Button label="Done" onPress={navigateBack} />
      </EmptyState>
      {Object.entries(IMPORT_FAILURE_TEXTS).map(
        ([cause, texts]) =>
          failuresByCause[cause] && (
            <Card key={cause} title="Not imported">
              {failuresByCause[cause].map(({ file }) => (
                <ListRow
                  key={file.uri}
                  icon="document-outline"
                  title={file.fileName}
                  subtitle={texts.title}
                />
              ))}
              <Notice icon="information-circle-outline" message={texts.message} />
            </Card>
          ),
      )}
    </ScreenScrollView>
  );
}
