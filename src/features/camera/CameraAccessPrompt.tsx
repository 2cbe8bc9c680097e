import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useDependencies } from '@/state/AppContext';

interface CameraAccessPromptProps {
  canRequestAgain: boolean;
  onRequest(): void;
}

export function CameraAccessPrompt({ canRequestAgain, onRequest }: CameraAccessPromptProps): ReactElement {
  const { systemUi } = useDependencies();
  return (
    <ScreenScrollView>
      <EmptyState
        icon="camera-outline"
        title={'Camera access is\u00A0off'}
        message="Turn it on to take photos in Longlight. They stay on this phone."
      >
        {canRequestAgain && <Button label="Allow camera" onPress={onRequest} />}
        <Button
          label="Open Settings"
          variant={canRequestAgain ? 'tonal' : 'filled'}
          onPress={systemUi.openAppSettings}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
