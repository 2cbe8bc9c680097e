import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { SourceFile } from '@/domain/photos/sourceFile';
import { useDependencies, useStores } from '@/state/AppContext';
import { useGuardedExit } from '@/state/hooks/useGuardedExit';

import { PhotoImage } from '../gallery/PhotoImage';
import { openSourceFiles } from '../photo-import/openSourceFiles';
import { CameraLayout } from './CameraLayout';
import { DISCARD_CAPTURE_REQUEST } from './discardCaptureRequest';

/** Owns `file`, and deletes it on unmount unless it has passed to the editor. */
export function CaptureReview({ file, onRetake }: { file: SourceFile; onRetake(): void }): ReactElement {
  const { fileStorage } = useDependencies();
  const stores = useStores();
  const exitScreen = useGuardedExit(true, DISCARD_CAPTURE_REQUEST);
  const isAcceptedRef = useRef(false);

  useEffect(
    () => () => {
      if (!isAcceptedRef.current) fileStorage.deleteTemporaryFile(file.uri);
    },
    [file, fileStorage],
  );

  function acceptPhoto(): void {
    if (isAcceptedRef.current) return;
    isAcceptedRef.current = true;
    exitScreen(() => openSourceFiles(stores, [file], 'replace'));
  }

  const controls = (
    <>
      <Button label="Retake" variant="tonal" onPress={onRetake} style={styles.button} />
      <Button label="Use photo" onPress={acceptPhoto} style={styles.button} />
    </>
  );

  return (
    <CameraLayout controls={controls}>
      <View accessible role="img" aria-label="The photo you took" style={StyleSheet.absoluteFill}>
        <PhotoImage uri={file.uri} contentFit="contain" />
      </View>
    </CameraLayout>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
