import min from 'lodash/min';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { HorizonEventKind } from '@/domain/horizon/horizonEvents';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import type { Spot } from '@/domain/spots/spot';
import { getLocalIsoDate } from '@/domain/time/isoDate';
import { formatFetchTime } from '@/domain/weather/formatFetchTime';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';

import { EstimateNotice } from '../attribution/EstimateNotice';
import { LastUpdatedLine } from '../forecast/LastUpdatedLine';
import { RankedSpotRow } from './RankedSpotRow';
import { useSpotComparison } from './useSpotComparison';

interface SpotRankingProps {
  origin: ZonedCoordinates;
  event: HorizonEventKind;
  nowMs: number;
  onSpotPress(spot: Spot): void;
}

export function SpotRanking({ origin, event, nowMs, onSpotPress }: SpotRankingProps): ReactElement {
  const clockFormat = useClockFormat(origin.timeZone);
  const { rankedSpots, requestStatus, retryRequest } = useSpotComparison(origin, event, nowMs);
  const oldestFetchedAtMs = min(rankedSpots.map(({ staleFetchedAtMs }) => staleFetchedAtMs)) ?? null;

  return (
    <>
      <Text variant="caption" color="textSecondary">
        Your nearest spots, best {event} first. Times are local. Tap one to see its forecast.
      </Text>
      {requestStatus === 'failed' && (
        <Notice
          icon="cloud-offline-outline"
          title="Couldn’t get new forecasts"
          message="Only spots with a forecast from the last 48 hours have a score."
          action={{ label: 'Try again', onPress: retryRequest }}
        />
      )}
      {requestStatus === 'pending' ? (
        <View accessible role="progressbar" aria-label="Comparing your spots" style={styles.skeletons}>
          {rankedSpots.map(({ spot }) => (
            <Skeleton key={spot.id} height={MIN_TOUCH_SIZE} />
          ))}
        </View>
      ) : (
        rankedSpots.map((rankedSpot, index) => (
          <RankedSpotRow
            key={rankedSpot.spot.id}
            rankedSpot={rankedSpot}
            rank={index + 1}
            nowMs={nowMs}
            onPress={() => onSpotPress(rankedSpot.spot)}
          />
        ))
      )}
      {requestStatus !== 'pending' && oldestFetchedAtMs !== null && (
        <LastUpdatedLine
          fetchTimeText={formatFetchTime(
            oldestFetchedAtMs,
            getLocalIsoDate(nowMs, origin.timeZone),
            clockFormat,
          )}
        />
      )}
      <EstimateNotice />
    </>
  );
}

const styles = StyleSheet.create({ skeletons: { gap: SPACING.md } });
