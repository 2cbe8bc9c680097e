import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { describeYearLight } from '@/domain/light-calendar/describeYearLight';
import { computeYearLight, HOURS_PER_DAY } from '@/domain/light-calendar/yearLight';
import { buildYearLightPath } from '@/domain/light-calendar/yearLightPath';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { LIGHT_PHASE_BANDS, type LightPhase } from '@/domain/solar';
import { createThemedStyles, LIGHT_PHASE_COLORS, RADII, SPACING } from '@/theme';

import { Text } from '../Text';
import { PolarSeasonStrip } from './PolarSeasonStrip';
import { YearLightLegend } from './YearLightLegend';

interface YearLightChartProps {
  location: ZonedCoordinates;
  year: number;
  uses24HourClock?: boolean;
  /** Draws a control over the plot. The control then carries `spokenSummary`, instead of the plot. */
  renderOverlay?(spokenSummary: string): ReactNode;
}

const PLOT_HEIGHT = 228;
/** Each layer covers the one before it, on a background of night. */
const LAYER_PHASES: readonly LightPhase[] = ['astronomical', 'nautical', 'blue', 'golden', 'day'];
const TICKS_24_HOUR = ['03', '06', '09', '12', '15', '18', '21'];
const TICKS_12_HOUR = ['3 AM', '6 AM', '9 AM', 'Noon', '3 PM', '6 PM', '9 PM'];
const TICK_SPACING = PLOT_HEIGHT / (TICKS_24_HOUR.length + 1);
const MONTH_INITIALS = [...'JFMAMJJASOND'];

/** The light phases of one year, with dates across and clock time down. */
export const YearLightChart = memo(function YearLightChart({
  location,
  year,
  uses24HourClock = true,
  renderOverlay,
}: YearLightChartProps): ReactElement {
  const styles = useStyles();
  const { dayCount, layers, description } = useMemo(() => {
    const days = computeYearLight(location, year);
    return {
      description: describeYearLight(days, year),
      dayCount: days.length,
      layers: LAYER_PHASES.map((phase) => ({
        phase,
        path: buildYearLightPath(days.map((day) => day.getSpanAbove(LIGHT_PHASE_BANDS[phase].lowerDeg))),
      })),
    };
  }, [location, year]);

  return (
    <View style={styles.chart}>
      <View style={styles.axes}>
        <View aria-hidden style={styles.hourAxis}>
          {(uses24HourClock ? TICKS_24_HOUR : TICKS_12_HOUR).map((tick) => (
            <Text key={tick} variant="micro" color="textSecondary" align="right" isTabular>
              {tick}
            </Text>
          ))}
        </View>
        <View style={styles.plotColumn}>
          <View aria-hidden testID="year-plot" style={styles.plot}>
            <Svg
              width="100%"
              height="100%"
              viewBox={`0 0 ${dayCount - 1} ${HOURS_PER_DAY}`}
              preserveAspectRatio="none"
            >
              {layers.map(({ phase, path }) => (
                <Path key={phase} d={path} fill={LIGHT_PHASE_COLORS[phase]} />
              ))}
            </Svg>
          </View>
          {renderOverlay ? (
            <View style={styles.overlay}>{renderOverlay(description.spokenSummary)}</View>
          ) : (
            <View accessible role="img" aria-label={description.spokenSummary} style={styles.overlay} />
          )}
          {description.polarSeasons.length > 0 && <PolarSeasonStrip seasons={description.polarSeasons} />}
          <View aria-hidden style={styles.monthAxis}>
            {MONTH_INITIALS.map((initial, monthIndex) => (
              <Text
                key={monthIndex}
                variant="micro"
                color="textSecondary"
                align="center"
                style={styles.month}
              >
                {initial}
              </Text>
            ))}
          </View>
        </View>
      </View>
      <YearLightLegend description={description} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: SPACING.md },
  axes: { flexDirection: 'row', gap: 6 },
  hourAxis: { height: PLOT_HEIGHT, justifyContent: 'space-around', paddingVertical: TICK_SPACING / 2 },
  plotColumn: { flex: 1 },
  plot: {
    height: PLOT_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: LIGHT_PHASE_COLORS.night,
  },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, height: PLOT_HEIGHT },
  monthAxis: { flexDirection: 'row', marginTop: 6 },
  month: { flex: 1 },
}));
