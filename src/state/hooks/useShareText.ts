import { useAppStore, useDependencies } from '../AppContext';

/** Returns a function that opens the share sheet with `text`, and reports a failure in the snackbar. */
export function useShareText(): (text: string) => Promise<void> {
  const { systemUi } = useDependencies();
  const showSnackbar = useAppStore('snackbar', (state) => state.showSnackbar);
  return (text) =>
    systemUi.shareText(text).catch(() => showSnackbar({ text: 'Couldn’t open sharing. Try again.' }));
}
