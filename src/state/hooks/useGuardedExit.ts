import { useEffect, useState } from 'react';

import type { ConfirmationRequest } from '@/services/system-ui/SystemUi';

import { useUnsavedChangesGuard } from './useDiscardConfirmation';

/**
 * Like `useUnsavedChangesGuard`, and returns a function that leaves without the confirmation. That function
 * runs `navigate` after the render that disables the guard.
 */
export function useGuardedExit(
  hasUnsavedChanges: boolean,
  request?: ConfirmationRequest,
): (navigate: () => void) => void {
  const [exit, setExit] = useState<{ navigate(): void } | null>(null);
  useUnsavedChangesGuard(hasUnsavedChanges && exit === null, request);
  useEffect(() => {
    exit?.navigate();
  }, [exit]);
  return (navigate) => setExit({ navigate });
}
