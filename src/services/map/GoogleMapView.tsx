import type { ReactElement } from 'react';

import { useTheme } from '@/theme';

import { GoogleMapInstance } from './GoogleMapInstance';
import type { MapViewProps } from './MapViewProps';

/** Android reads `userInterfaceStyle` only when it creates a map, so a theme change mounts a new one at the same camera. */
export function GoogleMapView(props: MapViewProps): ReactElement {
  return <GoogleMapInstance key={useTheme().colorScheme} {...props} />;
}
