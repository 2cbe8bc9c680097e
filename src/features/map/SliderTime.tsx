import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';

interface SliderTimeProps {
  clockTime: string;
  dayOffset: string | null;
  uses24HourClock: boolean;
}

/** Has the width of the longest clock time at any text size, so that the track does not resize during a drag. */
export function SliderTime({ clockTime, dayOffset, uses24HourClock }: SliderTimeProps): ReactElement {
  return (
    <View>
      <Text aria-hidden variant="label" isTabular style={styles.spacer}>
        {uses24HourClock ? '00:00' : '00:00 AM'}
      </Text>
      <Text variant="label" isTabular>
        {clockTime}
      </Text>
      {dayOffset !== null && (
        <Text variant="micro" color="textSecondary">
          {dayOffset}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ spacer: { height: 0, opacity: 0 } });
