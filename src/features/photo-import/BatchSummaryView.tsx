import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { navigateBack } from '@/components/navigateBack';
import { Notice } from '@/components/Notice';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import type { BatchSummary } from '@/domain/photos/batchImport';
import { IMPORT_FAILURE_TEXTS, type ImportFailure } from '@/domain/photos/sourceFile';
import { formatCount } from '@/domain/units/formatMeasurement';

/** Unlike the titles of `IMPORT_FAILURE_TEXTS`, these fit any number of files. */
const FAILURE_TITLES: Record<ImportFailure, string> = {
  'too-large': 'Over 100 MB',
  'not-an-image': 'Not a photo',
  undecodable: 'Couldn’t be opened',
  unreadable: 'Couldn’t be read',
  'write-failed': 'Couldn’t be saved',
};

interface BatchSummaryViewProps {
  summary: BatchSummary;
  fileCount: number;
  onRetry(): void;
}

function describeRemainder(skippedCount: number, failureCount: number): string {
  if (skippedCount > 0) return `You stopped with ${formatCount(skippedCount, 'photo')} to\u00A0go.`;
  return failureCount > 0
    ? `${formatCount(failureCount, 'file')} couldn’t be added.`
    : 'They’re all in your gallery.';
}

export function BatchSummaryView({ summary, fileCount, onRetry }: BatchSummaryViewProps): ReactElement {
  const { importedCount, failures, retryableFiles } = summary;
  const skippedCount = fileCount - importedCount - failures.length;
  const causes = uniq(failures.map(({ failure }) => failure));

  return (
    <ScreenScrollView>
      <Card>
        <EmptyState
          icon="images-outline"
          title={`${importedCount} of ${fileCount} imported`}
          message={describeRemainder(skippedCount, failures.length)}
        >
          {retryableFiles.length > 0 && (
            <Button
              label={skippedCount > 0 ? 'Import the rest' : 'Try again'}
              variant="tonal"
              onPress={onRetry}
              style={styles.button}
            />
          )}
          <Button label="Done" onPress={navigateBack} style={styles.button} />
        </EmptyState>
      </Card>
      {causes.map((cause) => (
        <Card key={cause}>
          <Notice
            icon="alert-circle-outline"
            tone="error"
            title={FAILURE_TITLES[cause]}
            message={IMPORT_FAILURE_TEXTS[cause].message}
          />
          {failures
            .filter(({ failure }) => failure === cause)
            .map(({ file }) => (
              <ListRow key={file.uri} icon="document-outline" title={file.fileName} />
            ))}
        </Card>
      ))}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ button: { width: 224 } });
