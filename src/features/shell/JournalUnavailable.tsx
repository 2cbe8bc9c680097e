import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useStores } from '@/state/AppContext';
import { loadJournal } from '@/state/loadJournal';
import type { LoadFailure } from '@/state/stores/loadStatus';

/** Replaces content from the database when the database cannot be read. */
export function JournalUnavailable({ failure }: { failure: LoadFailure }): ReactElement {
  const stores = useStores();

  if (failure === 'newer-version') {
    return (
      <EmptyState
        icon="arrow-up-circle-outline"
        title="Update Longlight"
        message="Your spots and photos were saved by a newer version. They are untouched, and will be back after you update."
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={'Couldn’t open your\u00A0journal'}
      message="Nothing has been deleted. Check that your phone has free storage, then try again."
    >
      <Button label="Try again" icon="refresh" onPress={() => loadJournal(stores)} />
    </EmptyState>
  );
}
