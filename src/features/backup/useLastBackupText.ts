import { attachWords } from '@/domain/text/lineBreaks';
import { formatDate } from '@/domain/time/formatDate';
import { getLocalIsoDate } from '@/domain/time/isoDate';
import { useAppStore } from '@/state/AppContext';
import { useSetting } from '@/state/hooks/usePreferences';

export function useLastBackupText(): string {
  const [lastBackupAtMs] = useSetting('lastBackupAtMs');
  const timeZone = useAppStore('device', (state) => state.timeZone);
  if (lastBackupAtMs === null) return 'No backup yet';
  const dateText = formatDate(getLocalIsoDate(lastBackupAtMs, timeZone), 'dayMonthYear');
  return `Last backup ${attachWords(dateText)}`;
}
