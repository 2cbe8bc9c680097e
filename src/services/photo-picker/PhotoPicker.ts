import type { SourceFile } from '@/domain/photos/sourceFile';

export interface PhotoPicker {
  /** Resolves to no files if the user cancels. The pickers of older Android versions ignore `maxCount`. */
  pickPhotos(maxCount: number): Promise<SourceFile[]>;
  /** Resolves, once, to the files of a pick during which Android destroyed the app's activity. */
  takePendingPhotos(): Promise<SourceFile[]>;
}
