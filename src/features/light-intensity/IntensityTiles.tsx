import sum from 'lodash/sum';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { StatTile } from '@/components/StatTile';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import { formatTimelineInstant } from '@/domain/charts/chartTimeline';
import {
  computeExposure,
  computeExposureValue,
  EXPOSURE_HINTS,
  formatExposure,
  formatExposureValue,
} from '@/domain/exposure/exposure';
import { ReadoutRow } from '@/features/chart-cursor/ReadoutRow';
import { useSetting } from '@/state/hooks/usePreferences';
import { SPACING } from '@/theme';

import { ExposureSheet } from './ExposureSheet';
import { ExposureTile } from './ExposureTile';
import { LightChangeTile } from './LightChangeTile';
import { type LightReadoutProps, useCursorLight } from './useCursorLight';

const TILE_WIDTHS = [114, 172];
/** Where the exposure needs a row of its own, the first two tiles still share one. */
const NARROW_TILE_WIDTHS = [114, 132];

/** The cloud loss, the next change of light and the exposure at the cursor. */
export function IntensityTiles({ timeline, forecast }: LightReadoutProps): ReactElement {
  const { instantMs, light } = useCursorLight(timeline, forecast);
  const [aperture] = useSetting('exposureAperture');
  const [iso] = useSetting('exposureIso');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { width, onLayout } = useMeasuredWidth();
  const isNarrow = width < sum(TILE_WIDTHS) + SPACING.sm;
  const exposure = light.source === 'night' ? null : computeExposure(light.lux, { aperture, iso });

  return (
    <View onLayout={onLayout} style={styles.tiles}>
      <ReadoutRow tileWidths={isNarrow ? NARROW_TILE_WIDTHS : TILE_WIDTHS}>
        {light.cloudLoss === null ? (
          <StatTile label="Assuming" value="Clear sky" />
        ) : (
          <StatTile label="Cloud takes" value={`${Math.round(light.cloudLoss * 100)}%`} />
        )}
        <LightChangeTile timeline={timeline} forecast={forecast} instantMs={instantMs} />
      </ReadoutRow>
      <ReadoutRow tileWidths={TILE_WIDTHS}>
        <StatTile
          label="Exposure value"
          value={exposure ? formatExposureValue(computeExposureValue(light.lux)) : 'None'}
        />
        <ExposureTile
          value={exposure ? formatExposure(exposure) : 'None at night'}
          onPress={() => setIsSheetOpen(true)}
        />
      </ReadoutRow>
      {exposure && exposure.status !== 'handheld' && (
        <Notice icon="camera-outline" message={EXPOSURE_HINTS[exposure.status]} tone="blue" />
      )}
      {isSheetOpen && (
        <ExposureSheet
          timeText={formatTimelineInstant(timeline, instantMs)}
          exposure={exposure}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { gap: SPACING.sm } });
