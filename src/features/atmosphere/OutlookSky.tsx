import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkyScene } from '@/components/sky/SkyScene';
import type { OutlookDay } from '@/domain/scoring/outlook';
import { SCORE_APPEARANCES } from '@/theme/weatherColors';

import { CloudLayers } from './CloudLayers';

const TEXT_EXTENT = 0.7;
/** These choose a picture; they are not the altitudes at the location. */
const SUN_ALTITUDES_DEG = { scored: 0.7, noData: -5, polarNight: -10, midnightSun: 3.2 };

/** The background of the hero: the sky that the score promises, or the polar sky. */
export function OutlookSky({ day }: { day: OutlookDay }): ReactElement {
  if (day.status === 'no-data')
    return <SkyScene sunAltitudeDeg={SUN_ALTITUDES_DEG.noData} textExtent={TEXT_EXTENT} />;
  if (day.status === 'no-event') {
    const sunAltitudeDeg =
      day.polarState === 'polar-night' ? SUN_ALTITUDES_DEG.polarNight : SUN_ALTITUDES_DEG.midnightSun;
    return <SkyScene sunAltitudeDeg={sunAltitudeDeg} textExtent={TEXT_EXTENT} />;
  }

  const { skyColors, sunOpacity, cloudColor } = SCORE_APPEARANCES[day.skyScore.label];
  return (
    <>
      <SkyScene
        sunAltitudeDeg={SUN_ALTITUDES_DEG.scored}
        skyColors={skyColors}
        sunOpacity={sunOpacity}
        sunX={0.4}
        textExtent={TEXT_EXTENT}
      />
      <View aria-hidden style={styles.clouds}>
        <CloudLayers weather={day.skyScore.weather} color={cloudColor} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ clouds: { position: 'absolute', left: 0, right: 0, bottom: 32 } });
