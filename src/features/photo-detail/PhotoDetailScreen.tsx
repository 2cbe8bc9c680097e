import type { ReactElement } from 'react';

import { PhotoRoute } from '../gallery/PhotoRoute';
import { PhotoDetail } from './PhotoDetail';

export function PhotoDetailScreen(): ReactElement {
  return <PhotoRoute>{(photo) => <PhotoDetail key={photo.id} photo={photo} />}</PhotoRoute>;
}
