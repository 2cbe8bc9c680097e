import { type ReactElement, useState } from 'react';

import { StackHeader } from '@/components/StackHeader';
import type { SourceFile } from '@/domain/photos/sourceFile';
import { useIsScreenActive } from '@/state/hooks/useIsScreenActive';

import { DarkScreen } from '../gallery/DarkScreen';
import { usePhonePosition } from '../location/usePhonePosition';
import { CameraAccessPrompt } from './CameraAccessPrompt';
import { CameraLayout } from './CameraLayout';
import { CaptureReview } from './CaptureReview';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder, type ViewfinderOptions } from './Viewfinder';

export function CameraScreen(): ReactElement {
  const isScreenActive = useIsScreenActive();
  const { permission, requestPermission } = useCameraPermission();
  const position = usePhonePosition();
  const [options, setOptions] = useState<ViewfinderOptions>({ facing: 'back', hasGrid: true });
  const [capturedFile, setCapturedFile] = useState<SourceFile | null>(null);

  function renderContent(): ReactElement {
    if (capturedFile) return <CaptureReview file={capturedFile} onRetake={() => setCapturedFile(null)} />;
    if (permission === 'denied' || permission === 'blocked') {
      return <CameraAccessPrompt canRequestAgain={permission === 'denied'} onRequest={requestPermission} />;
    }
    if (permission === 'undetermined' || !isScreenActive) return <CameraLayout controls={null} />;
    return (
      <Viewfinder
        position={position}
        options={options}
        onOptionsChange={setOptions}
        onCapture={setCapturedFile}
      />
    );
  }

  return (
    <DarkScreen>
      <StackHeader title="Camera" />
      {renderContent()}
    </DarkScreen>
  );
}
