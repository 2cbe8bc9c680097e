import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkyScene } from '@/components/sky/SkyScene';
import type { OutlookDay } from '@/domain/scoring/outlook';
import { SCORE_APPEARANCES } from '@/theme/weatherColors';

import { CloudLayers } from './CloudLayers';

/** Of the clouds, the sun and the ridges. Text stays above them. */
export const SCENERY_HEIGHT = 92;
const RIDGE_HEIGHT = 44;

/** Selects a picture; the result is not the altitude at the location. */
function getPictureAltitudeDeg(day: OutlookDay): number {
  if (day.status === 'no-data') return -5;
  return day.status === 'no-event' && day.polarState === 'polar-night' ? -10 : 0.7;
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
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={StyleSheet.absoluteFill}
    >
      <SkyScene
        sunAltitudeDeg={getPictureAltitudeDeg(day)}
        skyColors={appearance?.skyColors}
        sunOpacity={appearance?.sunOpacity}
        sunX={0.4}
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
