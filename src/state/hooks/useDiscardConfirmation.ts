import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import type { ConfirmationRequest } from '@/services/system-ui/SystemUi';

import { useDependencies } from '../AppContext';

const DISCARD_REQUEST: ConfirmationRequest = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** Returns a function that runs `closeForm`, after the user's confirmation if `hasUnsavedChanges`. */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
  request: ConfirmationRequest = DISCARD_REQUEST,
): (closeForm: () => void) => Promise<void> {
  const { systemUi } = useDependencies();
  return async (closeForm) => {
    if (!hasUnsavedChanges || (await systemUi.requestConfirmation(request))) closeForm();
  };
}

/** Asks for confirmation before any navigation removes the calling screen while `hasUnsavedChanges`. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean, request?: ConfirmationRequest): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(hasUnsavedChanges, request);
  usePreventRemove(hasUnsavedChanges, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));
}
