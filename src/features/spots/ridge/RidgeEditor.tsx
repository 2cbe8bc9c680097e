import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { describeRidgeCrossing, type RidgeSide } from '@/domain/ridge/describeRidgeCrossing';
import { computeDirectSun } from '@/domain/ridge/directSun';
import { ridgeAngleSchema } from '@/domain/ridge/ridgeAngle';
import type { SpotDetails, SpotFormValues } from '@/domain/spots/spotForm';
import { attachUnits } from '@/domain/text/lineBreaks';
import { getLocalIsoDate } from '@/domain/time/isoDate';
import { useDependencies } from '@/state/AppContext';
import { useClockFormat } from '@/state/hooks/usePreferences';
import { useSunDay } from '@/state/hooks/useSunDays';
import { SPACING } from '@/theme';

import { RidgeAngleField } from './RidgeAngleField';
import { RidgeDiagram } from './RidgeDiagram';

interface RidgeEditorProps {
  control: Control<SpotFormValues, unknown, SpotDetails>;
  location: ZonedCoordinates;
}

/** Both ridge angles, with a diagram and today's first and last direct sun that follow the typed values. */
export function RidgeEditor({ control, location }: RidgeEditorProps): ReactElement {
  const { clock } = useDependencies();
  const clockFormat = useClockFormat(location.timeZone);
  // `useTodayIsoDate` needs the context of a screen, which the content of a sheet does not have.
  const sunDay = useSunDay(location, getLocalIsoDate(clock.getNowMs(), location.timeZone));
  const [eastText, westText] = useWatch({ control, name: ['eastRidgeDeg', 'westRidgeDeg'] });
  const eastDeg = ridgeAngleSchema.safeParse(eastText).data;
  const westDeg = ridgeAngleSchema.safeParse(westText).data;
  const directSun = computeDirectSun(
    { ...location, eastRidgeDeg: eastDeg ?? null, westRidgeDeg: westDeg ?? null },
    sunDay,
  );

  function describeSide(side: RidgeSide): string {
    const crossing = directSun[side];
    if (!crossing) return 'Leave blank if flat';
    const { sentence, note } = describeRidgeCrossing(side, crossing, sunDay, clockFormat);
    return attachUnits(note ? `${sentence} (${note})` : sentence);
  }

  return (
    <View style={styles.editor}>
      <RidgeDiagram eastRidgeDeg={eastDeg} westRidgeDeg={westDeg} directSun={directSun} />
      <Text variant="caption" color="textSecondary">
        How high hills or buildings look from here: a fist at arm’s length is about 10°. Times are for today.
      </Text>
      <View style={styles.fields}>
        <View style={styles.field}>
          <RidgeAngleField
            control={control}
            name="eastRidgeDeg"
            title="East ridge"
            hint={describeSide('first')}
          />
        </View>
        <View style={styles.field}>
          <RidgeAngleField
            control={control}
            name="westRidgeDeg"
            title="West ridge"
            hint={describeSide('last')}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm },
  fields: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
