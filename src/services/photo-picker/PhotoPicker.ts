import type { SourceFile } from '@/domain/photos/sourceFile';

export interface PhotoPicker {
  /**
   * Resolves to at most `maxCount` files, and to none if the user cancels. The pickers of older Android versions
   * accept a larger selection, which is then truncated.
   */
  pickPhotos(maxCount: number): Promise<SourceFile[]>;
  /** Resolves, once, to the files of a pick during which Android destroyed the app's activity. */
  takePendingPhotos(): Promise<SourceFile[]>;
}
