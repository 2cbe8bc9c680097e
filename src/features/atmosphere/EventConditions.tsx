import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { WrapRow } from '@/components/WrapRow';
import { formatSpeed, formatTemperature } from '@/domain/units/formatMeasurement';
import type { WeatherSample } from '@/domain/weather/forecast';
import { useUnitSystem } from '@/state/hooks/usePreferences';
import { SPACING } from '@/theme';

/** The temperature, wind and chance of rain at the event, on the ground of the hero. */
export function EventConditions({ weather }: { weather: WeatherSample }): ReactElement {
  const unitSystem = useUnitSystem();
  const conditions = [
    { label: 'Temperature', value: weather.temperatureCelsius, formatValue: formatTemperature },
    { label: 'Wind', value: weather.windSpeedKmh, formatValue: formatSpeed },
    {
      label: 'Chance of rain',
      value: weather.precipitationProbabilityPercent,
      formatValue: (percent: number) => `${Math.round(percent)}%`,
    },
  ];

  return (
    <View style={styles.conditions}>
      <WrapRow>
        {conditions.map(({ label, value, formatValue }) => {
          const valueText = value === null ? 'No data' : formatValue(value, unitSystem);
          return (
            <View key={label} accessible role="group" aria-label={`${label}, ${valueText}`}>
              <Text variant="heading" color="onSky" align="center">
                {valueText}
              </Text>
              <Text variant="micro" color="onSkySecondary" align="center">
                {label}
              </Text>
            </View>
          );
        })}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  conditions: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.lg },
});
