import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme';

import { GoogleMapInstance } from './GoogleMapInstance';
import type { MapViewProps } from './MapViewProps';

export function GoogleMapView(props: MapViewProps): ReactElement | null {
  const { colorScheme } = useTheme();
  // Android detaches an unfocused screen. A detached map ignores the removal of an overlay, and draws that
  // overlay again when it is attached (MapView.java, `savedFeatures`).
  if (Platform.OS === 'android' && !props.isScreenFocused) return null;

  // Android reads `userInterfaceStyle` only when it creates a map, so a theme change mounts a new one.
  return <GoogleMapInstance key={colorScheme} {...props} />;
}
