import type { Ref } from 'react';

export interface CameraHandle {
  /** Resolves to the URI of a temporary JPEG file. Valid only after `onReady`. */
  takePicture(): Promise<string>;
}

/** A live preview that fills its parent. The camera is on while it is mounted. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  facing: 'back' | 'front';
  onReady(): void;
  onError(): void;
}
