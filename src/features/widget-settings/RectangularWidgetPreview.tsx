import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WidgetContent } from '@/domain/widgets/widgetTimeline';

import { WidgetText } from './WidgetText';
import { WidgetTimer } from './WidgetTimer';

export function RectangularWidgetPreview({ content }: { content: WidgetContent }): ReactElement {
  if (content.status !== 'ready') {
    return (
      <View style={styles.widget}>
        <WidgetText kind="title">{content.title}</WidgetText>
        <WidgetText kind="caption" numberOfLines={2}>
          {content.message}
        </WidgetText>
      </View>
    );
  }

  const { title, clockText, countdown } = content.lightHeadline;
  return (
    <View style={styles.widget}>
      <WidgetText kind="title">{countdown?.label ?? title}</WidgetText>
      {countdown ? (
        <WidgetTimer endMs={countdown.endMs} kind="headline" />
      ) : (
        <WidgetText kind="headline">{clockText}</WidgetText>
      )}
      <WidgetText kind="caption">{content.sunSummary}</WidgetText>
    </View>
  );
}

const styles = StyleSheet.create({ widget: { maxWidth: 160 } });
