import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { SCREEN_MARGIN, SPACING } from '@/theme';

/** An error between the header and the scrolling content, so that it is visible at any scroll position. */
export function HeaderNotice(
  props: Pick<ComponentProps<typeof Notice>, 'title' | 'message' | 'action'>,
): ReactElement {
  return (
    <View style={styles.margins}>
      <Notice icon="alert-circle-outline" tone="error" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
