import { type ReactElement, useRef, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import type { Coordinates } from '@/domain/location/coordinates';
import type { SourceFile } from '@/domain/photos/sourceFile';
import type { CameraHandle, CameraViewProps } from '@/services/camera/CameraViewProps';
import { useAppStore, useDependencies } from '@/state/AppContext';
import { useExclusiveTask } from '@/state/hooks/useExclusiveTask';

import { HeaderNotice } from '../gallery/HeaderNotice';
import { CameraLayout } from './CameraLayout';
import { CurrentLightBadge } from './CurrentLightBadge';
import { ShutterButton } from './ShutterButton';
import { ThirdsGrid } from './ThirdsGrid';

export interface ViewfinderOptions {
  facing: CameraViewProps['facing'];
  hasGrid: boolean;
}

interface ViewfinderProps {
  position: Coordinates | null;
  options: ViewfinderOptions;
  onOptionsChange(options: ViewfinderOptions): void;
  onCapture(file: SourceFile): void;
}

export function Viewfinder({ position, options, onOptionsChange, onCapture }: ViewfinderProps): ReactElement {
  const { CameraView, clock } = useDependencies();
  const activeLocation = useAppStore('location', (state) => state.activeLocation);
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capture-failed' | 'unavailable'>('starting');
  const { facing, hasGrid } = options;

  const { isRunning: isCapturing, runTask: takePhoto } = useExclusiveTask(async () => {
    const capture = { takenAtMs: clock.getNowMs(), position };
    const uri = await cameraRef.current?.takePicture().catch(() => null);
    if (uri) onCapture({ uri, fileName: 'Camera photo', capture });
    else setStatus('capture-failed');
  });

  if (status === 'unavailable') {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="camera-outline"
          title={'Couldn’t start the\u00A0camera'}
          message="Close any other app that is using it."
        >
          <Button label="Try again" icon="refresh" onPress={() => setStatus('starting')} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  const controls = (
    <>
      <IconButton
        icon={hasGrid ? 'grid' : 'grid-outline'}
        label={hasGrid ? 'Hide grid' : 'Show grid'}
        onPress={() => onOptionsChange({ facing, hasGrid: !hasGrid })}
      />
      <ShutterButton isDisabled={status === 'starting' || isCapturing} onPress={takePhoto} />
      <IconButton
        icon="camera-reverse-outline"
        label="Switch camera"
        isDisabled={isCapturing}
        onPress={() => onOptionsChange({ facing: facing === 'back' ? 'front' : 'back', hasGrid })}
      />
    </>
  );

  return (
    <>
      {status === 'capture-failed' && (
        <HeaderNotice message="Couldn’t take the photo. Check your free storage, then try again." />
      )}
      <CameraLayout controls={controls}>
        <CameraView
          ref={cameraRef}
          facing={facing}
          onReady={() => setStatus('ready')}
          onError={() => setStatus('unavailable')}
        />
        {hasGrid && <ThirdsGrid />}
        {position && <CurrentLightBadge coordinates={position} />}
        {!position && activeLocation && (
          <CurrentLightBadge coordinates={activeLocation} locationName={activeLocation.name} />
        )}
      </CameraLayout>
    </>
  );
}
