import { router } from 'expo-router';
import times from 'lodash/times';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';
import { NO_SPOTS_MESSAGE } from '@/domain/spots/spot';
import type { LoadStatus } from '@/state/stores/loadStatus';
import { RADII, SPACING } from '@/theme';

import { ViewpointIllustration } from '../location/ViewpointIllustration';
import { JournalUnavailable } from '../shell/JournalUnavailable';

const SKELETON_COUNT = 3;

/** Says why there are no spots to list. */
export function EmptySpotList({ loadStatus }: { loadStatus: LoadStatus }): ReactElement {
  if (loadStatus === 'loading') {
    return (
      <View accessible role="progressbar" aria-label="Loading your spots" style={styles.skeletons}>
        {times(SKELETON_COUNT, (index) => (
          <Card key={index} style={styles.card}>
            <View style={styles.summary}>
              <Skeleton width={68} height={68} borderRadius={RADII.tile} />
              <View style={styles.lines}>
                <Skeleton width="70%" height={16} />
                <Skeleton width="40%" height={10} />
              </View>
            </View>
            <Skeleton width="45%" height={14} />
          </Card>
        ))}
      </View>
    );
  }
  if (loadStatus !== 'ready') return <JournalUnavailable failure={loadStatus} />;

  return (
    <EmptyState
      illustration={<ViewpointIllustration icon="bookmark" />}
      title="Keep your best viewpoints"
      message={NO_SPOTS_MESSAGE}
    >
      <Button label="Go to Horizon" icon="compass-outline" onPress={() => router.dismissTo('/horizon')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: SPACING.md },
  card: { gap: SPACING.xl, paddingBottom: SPACING.xl },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
