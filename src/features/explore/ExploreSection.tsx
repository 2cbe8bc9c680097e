import { type Href, router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import { TextButton } from '@/components/TextButton';
import { MIN_TOUCH_SIZE } from '@/theme';

interface ExploreSectionProps extends PropsWithChildren {
  title: string;
  /** Adds a "See all" button that opens this route. */
  listRoute?: Href;
}

export function ExploreSection({ title, listRoute, children }: ExploreSectionProps): ReactElement {
  return (
    <View>
      <View style={styles.header}>
        <SectionHeader
          title={title}
          accessory={
            listRoute && (
              <TextButton
                label="See all"
                accessibilityLabel={`See all ${title.toLowerCase()}`}
                onPress={() => router.navigate(listRoute)}
              />
            )
          }
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ header: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
