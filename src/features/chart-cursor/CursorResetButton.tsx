import { memo, type ReactElement } from 'react';

import { TextButton } from '@/components/TextButton';
import { useAppStore } from '@/state/AppContext';
import { useSelection } from '@/state/hooks/useSelection';

interface CursorResetButtonProps {
  isToday: boolean;
  /** Called after the cursor is cleared. */
  onReset?(): void;
}

/** Appears while there is a cursor. */
export const CursorResetButton = memo(function CursorResetButton({
  isToday,
  onReset,
}: CursorResetButtonProps): ReactElement | null {
  const hasCursor = useSelection((state) => state.cursorMs !== null);
  const moveCursor = useAppStore('selection', (state) => state.moveCursor);
  if (!hasCursor) return null;

  function resetCursor(): void {
    moveCursor(null);
    onReset?.();
  }

  return <TextButton label={isToday ? 'Now' : 'Reset'} onPress={resetCursor} />;
});
