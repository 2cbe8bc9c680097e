import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import type { WidgetContent } from '@/domain/widgets/widgetTimeline';

import { WIDGET_STYLES as styles } from './widgetStyles';

/** A widget has a fixed size, so its text does not scale, and only a message wraps. */
const LINE_PROPS = { maxLines: 1, truncate: 'END', allowFontScaling: false } as const;

/** The library calls this function directly: it supports no hook, no fragment and no null result. */
export function SunWidgetTexts({ content }: { content: WidgetContent }): ReactElement {
  if (content.status !== 'ready') {
    return (
      <FlexWidget style={styles.texts}>
        <TextWidget {...LINE_PROPS} text={content.title} style={styles.headline} />
        <TextWidget {...LINE_PROPS} maxLines={2} text={content.message} style={styles.columnValue} />
      </FlexWidget>
    );
  }

  const { lightHeadline, locationName, dayColumns } = content;
  return (
    <FlexWidget style={styles.texts}>
      <FlexWidget style={styles.header}>
        <FlexWidget style={styles.titleRow}>
          <TextWidget {...LINE_PROPS} text={lightHeadline.title} style={styles.title} />
          <FlexWidget style={styles.locationCell}>
            <TextWidget {...LINE_PROPS} text={locationName} style={styles.location} />
          </FlexWidget>
        </FlexWidget>
        <TextWidget {...LINE_PROPS} text={lightHeadline.clockText} style={styles.headline} />
      </FlexWidget>
      <FlexWidget style={styles.columns}>
        {dayColumns.map(({ label, value }) => (
          <FlexWidget key={label}>
            <TextWidget {...LINE_PROPS} text={label} style={styles.columnLabel} />
            <TextWidget {...LINE_PROPS} text={value} style={styles.columnValue} />
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}
