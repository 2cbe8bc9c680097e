import { Redirect } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { createFormResolver } from '@/components/createFormResolver';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { type BatchOptions, batchOptionsSchema } from '@/domain/photos/batchImport';
import { formatCount } from '@/domain/units/formatMeasurement';
import { playSuccessHaptic } from '@/services/haptics/haptics';
import { useAppStore } from '@/state/AppContext';
import { useExclusiveTask } from '@/state/hooks/useExclusiveTask';
import { useGuardedExit } from '@/state/hooks/useGuardedExit';

import { BatchOptionsForm } from './BatchOptionsForm';
import { BatchProgressView } from './BatchProgressView';
import { BatchSummaryView } from './BatchSummaryView';
import { useBatchImport } from './useBatchImport';
import { useStagedFiles } from './useStagedFiles';

export function BatchImportScreen(): ReactElement {
  const files = useStagedFiles();
  const showSnackbar = useAppStore('snackbar', (state) => state.showSnackbar);
  const { state, runImport, cancelImport } = useBatchImport(files);
  const { control, formState, handleSubmit } = useForm<BatchOptions>({
    resolver: createFormResolver(batchOptionsSchema),
    defaultValues: { title: '', kind: null, location: null },
  });

  const exitScreen = useGuardedExit(formState.isDirty && state.status === 'idle');
  usePreventRemove(state.status === 'running', cancelImport);

  async function importFiles(options: BatchOptions): Promise<void> {
    const { importedCount } = await runImport(options);
    if (importedCount < files.length) return;
    playSuccessHaptic();
    showSnackbar({ text: `${formatCount(importedCount, 'photo')} imported` });
    exitScreen(navigateBack);
  }
  const { runTask: submitForm } = useExclusiveTask(handleSubmit(importFiles));

  if (files.length === 0) return <Redirect href="/gallery" />;
  return (
    <Screen>
      <StackHeader title="Import photos" />
      {state.status === 'idle' && <BatchOptionsForm control={control} files={files} onSubmit={submitForm} />}
      {state.status === 'running' && <BatchProgressView progress={state.progress} onCancel={cancelImport} />}
      {state.status === 'finished' && (
        <BatchSummaryView summary={state.summary} fileCount={files.length} onRetry={submitForm} />
      )}
    </Screen>
  );
}
