import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkyScene } from '@/components/sky/SkyScene';
import type { OutlookDay } from '@/domain/scoring/outlook';
import { SCORE_APPEARANCES } from '@/theme/weatherColors';

import { CloudLayers } from './CloudLayers';

/** Of the clouds, the sun and the ridges. Text stays above them. */
export const SCENERY_HEIGHT = 92;
const RIDGE_HEIGHT = 44;

/** Each selects a picture, and is not the sun's position at the location. A visible sun's glow avoids the verdict. */
const SUN_PICTURES = {
  onHorizon: { sunAltitudeDeg: 0.7, sunX: 0.74 },
  midnightSun: { sunAltitudeDeg: 2.5, sunX: 0.8 },
  dusk: { sunAltitudeDeg: -5, sunX: 0.4 },
  night: { sunAltitudeDeg: -10, sunX: 0.4 },
};

function getSunPicture(day: OutlookDay): { sunAltitudeDeg: number; sunX: number } {
  if (day.status === 'scored') return SUN_PICTURES.onHorizon;
  if (day.status === 'no-data') return SUN_PICTURES.dusk;
  return day.polarState === 'polar-night' ? SUN_PICTURES.night : SUN_PICTURES.midnightSun;
}

/** The background of the hero: the sky that the score promises, or the polar sky. */
export function OutlookSky({ day }: { day: OutlookDay }): ReactElement {
  const [height, setHeight] = useState(0);
  // Larger text reaches further into the bright part of the gradient, which ends halfway down the ridges.
  const textExtent = height > SCENERY_HEIGHT ? (height - SCENERY_HEIGHT) / (height - RIDGE_HEIGHT / 2) : 0;
  const skyScore = day.status === 'scored' ? day.skyScore : null;
  const appearance = skyScore && SCORE_APPEARANCES[skyScore.label];

  return (
    <View
      aria-hidden
      testID="outlook-sky"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={StyleSheet.absoluteFill}
    >
      <SkyScene
        {...getSunPicture(day)}
        skyColors={appearance?.skyColors}
        sunOpacity={appearance?.sunOpacity}
        ridgeHeight={RIDGE_HEIGHT}
        textExtent={textExtent}
      />
      {appearance && (
        <View style={styles.clouds}>
          <CloudLayers weather={skyScore.weather} color={appearance.cloudColor} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ clouds: { position: 'absolute', left: 0, right: 0, bottom: 30 } });
