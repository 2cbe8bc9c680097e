import type { ReactElement } from 'react';

import { PhotoRoute } from '../gallery/PhotoRoute';
import { StoredPhotoEditor } from './StoredPhotoEditor';

export function EditPhotoScreen(): ReactElement {
  return <PhotoRoute>{(photo) => <StoredPhotoEditor key={photo.id} photo={photo} />}</PhotoRoute>;
}
