import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  WidgetColumn,
  WidgetContent,
  WidgetHeadline,
  WidgetSunContent,
} from '@/domain/widgets/widgetTimeline';
import { SPACING } from '@/theme';

import { WidgetFrame } from './WidgetFrame';
import { WidgetText } from './WidgetText';
import { WidgetTimer } from './WidgetTimer';

type WidgetLayout = 'ios-small' | 'ios-medium' | 'android';

function selectParts(
  content: WidgetSunContent,
  layout: WidgetLayout,
): { headline: WidgetHeadline; columns: WidgetColumn[] } {
  switch (layout) {
    case 'ios-small':
      return {
        headline: content.sunHeadline,
        columns: [{ label: content.locationName, value: content.sunSummary }],
      };
    case 'ios-medium':
      return { headline: content.lightHeadline, columns: content.upcomingColumns };
    case 'android':
      return { headline: { ...content.lightHeadline, countdown: undefined }, columns: content.dayColumns };
  }
}

export function HomeWidgetPreview({
  content,
  layout,
}: {
  content: WidgetContent;
  layout: WidgetLayout;
}): ReactElement {
  const size = layout === 'ios-small' ? 'small' : 'medium';
  if (content.status !== 'ready') {
    return (
      <WidgetFrame size={size} sunAltitudeDeg={content.sunAltitudeDeg}>
        <WidgetText kind="headline" numberOfLines={2}>
          {content.title}
        </WidgetText>
        <WidgetText kind="caption" numberOfLines={2}>
          {content.message}
        </WidgetText>
      </WidgetFrame>
    );
  }

  const { headline, columns } = selectParts(content, layout);
  const { title, clockText, countdown } = headline;
  return (
    <WidgetFrame size={size} sunAltitudeDeg={content.sunAltitudeDeg}>
      <View>
        <View style={styles.row}>
          <WidgetText kind="title">{countdown?.label ?? title}</WidgetText>
          {size === 'medium' && (
            <WidgetText kind="caption" align="right" style={styles.location}>
              {content.locationName}
            </WidgetText>
          )}
        </View>
        {countdown ? (
          <WidgetTimer endMs={countdown.endMs} kind={size === 'small' ? 'timer' : 'largeTimer'} />
        ) : (
          <WidgetText kind="clockTime">{clockText}</WidgetText>
        )}
      </View>
      <View style={styles.row}>
        {columns.map(({ label, value }) => (
          <View key={label + value} style={styles.column}>
            <WidgetText kind="label" color="onSkySecondary">
              {label}
            </WidgetText>
            <WidgetText kind="value">{value}</WidgetText>
          </View>
        ))}
      </View>
    </WidgetFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  location: { flex: 1, marginLeft: SPACING.sm },
  column: { flexShrink: 1 },
});
