import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { describePassage, formatRunDates } from '@/domain/alignment/describeAlignments';
import type { AlignmentRun } from '@/domain/alignment/findAlignments';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import type { Forecast } from '@/domain/weather/forecast';
import { SPACING } from '@/theme';

import { MatchRow } from './MatchRow';

interface RunCardProps {
  location: ZonedCoordinates;
  run: AlignmentRun;
  sunAltitudeDeg: number | null;
  forecast: Forecast | null;
}

export function RunCard({ location, run, sunAltitudeDeg, forecast }: RunCardProps): ReactElement {
  return (
    <Card
      title={formatRunDates(run)}
      accessory={
        <Text variant="caption" color="textSecondary">
          {describePassage(run.closest.direction, sunAltitudeDeg)}
        </Text>
      }
      style={styles.card}
    >
      <View>
        {run.matches.map((match) => (
          <MatchRow
            key={match.timestampMs}
            location={location}
            match={match}
            forecast={forecast}
            isClosest={match === run.closest}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
