import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../Card';
import { SegmentedControl, type SegmentOption } from '../SegmentedControl';

interface ChartCardProps<Range> extends PropsWithChildren {
  title: string;
  testID: string;
  rangeOptions: readonly SegmentOption<Range>[];
  range: Range;
  onRangeChange(range: Range): void;
}

/** A card whose header selects the time range of the chart in it. */
export function ChartCard<Range>({
  title,
  testID,
  rangeOptions,
  range,
  onRangeChange,
  children,
}: ChartCardProps<Range>): ReactElement {
  const rangeControl = (
    <SegmentedControl
      label={`${title} range`}
      options={rangeOptions}
      value={range}
      onChange={onRangeChange}
    />
  );
  return (
    <View testID={testID}>
      <Card title={title} accessory={rangeControl}>
        {children}
      </Card>
    </View>
  );
}
