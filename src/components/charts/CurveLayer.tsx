import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type LineChartSeries } from 'react-native-chart-kit/v2';

import type { Size } from '@/domain/charts/geometry';

/** `x` and, for each series, its distance above the bottom of the plot. Null is a gap in that series. */
export type CurveRow = Record<string, number | null>;

interface CurveLayerProps {
  size: Size;
  rows: CurveRow[];
  series: LineChartSeries<CurveRow>[];
}

/** The padding that `LineChart` keeps around its plot when it has no axis labels. */
const INSETS = { top: 16, right: 18, bottom: 12, left: 10 };
const TRANSPARENT_THEME = { background: 'transparent', plotBackground: 'transparent' };

function formatEmptyLabel(): string {
  return '';
}

/** Draws lines and areas over a plot of `size`. The library has no custom ticks, so `ChartFrame` draws the axes. */
export function CurveLayer({ size, rows, series }: CurveLayerProps): ReactElement {
  return (
    <View style={styles.layer}>
      <LineChart
        data={rows}
        xKey="x"
        series={series}
        width={INSETS.left + size.width + INSETS.right}
        height={INSETS.top + size.height + INSETS.bottom}
        yDomain={[0, size.height]}
        theme={TRANSPARENT_THEME}
        decimation={false}
        showDots={false}
        legend={false}
        labelStrategy="hide"
        yAxisLabelWidth={0}
        formatXLabel={formatEmptyLabel}
        formatYLabel={formatEmptyLabel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: -INSETS.top, left: -INSETS.left },
});
