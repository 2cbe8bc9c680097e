import { useAppStore, useDependencies } from '@/state/AppContext';

export function useOpenUrl(): (url: string) => Promise<void> {
  const { systemUi } = useDependencies();
  const showSnackbar = useAppStore('snackbar', (state) => state.showSnackbar);
  return (url) => systemUi.openUrl(url).catch(() => showSnackbar({ text: `Couldn’t open ${url}` }));
}
