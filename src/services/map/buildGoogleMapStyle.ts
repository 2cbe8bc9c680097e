import type { MapStyleElement } from 'react-native-maps';

import type { Theme } from '@/theme';
import { BASE_MAP_COLORS } from '@/theme/mapColors';

/** Returns a muted style in the colours of `theme`, on which the overlays stand out. Place names stay visible. */
export function buildGoogleMapStyle({ colorScheme, colors }: Theme): MapStyleElement[] {
  const { land, road, park, water } = BASE_MAP_COLORS[colorScheme];
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.controlOutline }],
    },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.controlOutline }],
    },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}
