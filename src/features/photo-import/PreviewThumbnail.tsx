import type { ReactElement } from 'react';

import type { SourceFile } from '@/domain/photos/sourceFile';

import { PhotoImage } from '../gallery/PhotoImage';
import { usePreparation } from './usePreparation';

/** Shows `source` only after it has passed the size and format checks. */
export function PreviewThumbnail({ source }: { source: SourceFile }): ReactElement | null {
  const { preparation } = usePreparation(source);
  return preparation?.status === 'ready' ? <PhotoImage uri={preparation.file.thumbnailUri} /> : null;
}
