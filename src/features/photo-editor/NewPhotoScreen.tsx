import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useStagedFiles } from '../photo-import/useStagedFiles';
import { SourceFileEditor } from './SourceFileEditor';

export function NewPhotoScreen(): ReactElement {
  const [source] = useStagedFiles();
  return source ? <SourceFileEditor source={source} /> : <Redirect href="/gallery" />;
}
