import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import type { HorizonEvent } from '@/domain/horizon/horizonEvents';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { computeSkyScoreAt } from '@/domain/scoring/skyScore';
import { useForecast } from '@/state/hooks/useForecast';
import { useSelectedDate } from '@/state/hooks/useSelectedDate';

import { OutlookDaySheet } from '../atmosphere/OutlookDaySheet';

interface EventBadgeProps {
  location: ZonedCoordinates;
  event: HorizonEvent;
  detail: string;
}

/** Shows `detail`, and the sky score of `event` where the forecast has one: "19:03 · Good 76". */
export function EventBadge({ location, event, detail }: EventBadgeProps): ReactElement {
  const { isToday } = useSelectedDate(location.timeZone);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const forecastState = useForecast(location);
  const forecast = forecastState.status === 'ready' ? forecastState.forecast : null;
  const skyScore = forecast && computeSkyScoreAt(forecast, event.timestampMs);
  if (!forecast || !skyScore) return <Badge tone="sky" label={detail} />;

  function showFactors(): void {
    // Atmosphere leads with the next event, so the factors of another date open in a sheet.
    if (isToday) router.navigate({ pathname: '/atmosphere', params: { event: event.kind } });
    else setIsSheetOpen(true);
  }

  const { label, score } = skyScore;
  return (
    <>
      <Touchable
        aria-label={`${detail}, sky score ${score}, ${label}. See the forecast`}
        onPress={showFactors}
        style={styles.target}
      >
        <Badge tone="sky" label={`${detail} · ${label} ${score}`} />
      </Touchable>
      {isSheetOpen && (
        <OutlookDaySheet
          location={location}
          forecast={forecast}
          event={event.kind}
          isoDate={event.isoDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from adding visible space.
  target: { justifyContent: 'center', marginVertical: -9 },
});
