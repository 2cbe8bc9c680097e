import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { SourceFile } from '@/domain/photos/sourceFile';

import type { PhotoPicker } from './PhotoPicker';

function toSourceFiles({ assets }: ImagePickerResult): SourceFile[] {
  return (assets ?? []).map(({ uri, fileName }, index) => ({
    uri,
    fileName: fileName ?? `Photo ${index + 1}`,
  }));
}

export function createExpoPhotoPicker(): PhotoPicker {
  return {
    // The system picker needs no permission, so the app requests none.
    async pickPhotos(maxCount) {
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        selectionLimit: maxCount,
        // Any other quality or representation re-encodes the file, which can remove its EXIF data.
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
        shouldDownloadFromNetwork: true,
      });
      return toSourceFiles(result);
    },

    async takePendingPhotos() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? toSourceFiles(result) : [];
    },
  };
}
