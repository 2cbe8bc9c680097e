import { colord } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Artwork } from '@/components/artwork/Artwork';
import { FAMOUS_LOCATION_SCENES } from '@/components/artwork/scenes/famousLocationScenes';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { FamousLocation } from '@/content/famous-locations';
import { attachLastWord, attachUnits } from '@/domain/text/lineBreaks';
import { useTodaySunset } from '@/state/hooks/useTodaySunset';
import { createThemedStyles, RADII, SPACING, useTheme } from '@/theme';

import { useFamousSpot } from './useFamousSpot';

const ARTWORK_HEIGHT_RATIO = 1.2;
/** At a larger scale, the longest one-word name breaks on a 320 pt screen. */
const MAX_NAME_FONT_SCALE = 1.3;

export function FamousLocationCard({
  location,
  width,
}: {
  location: FamousLocation;
  width: number;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { spot, saveSpot } = useFamousSpot(location);
  const { sunDay, sunsetText } = useTodaySunset(location);

  return (
    <View style={[styles.card, { width }]}>
      <Touchable
        aria-label={`${location.name}, ${location.country}. ${sunsetText.title}`}
        onPress={() => router.navigate(`/famous-locations/${location.id}`)}
        style={styles.link}
      >
        <View>
          <Artwork
            // A recycled list cell gets new native paths, instead of those of an unrelated scene.
            key={location.id}
            createScene={FAMOUS_LOCATION_SCENES[location.id]}
            height={Math.round(width * ARTWORK_HEIGHT_RATIO)}
          />
          <LinearGradient
            colors={[colord(colors.ground).alpha(0).toRgbString(), colors.ground]}
            locations={[0, 0.7]}
            style={styles.scrim}
          />
        </View>
        <View style={styles.texts}>
          <Text variant="label" color="onSky" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
            {location.name}
          </Text>
          <Text variant="caption" color="onSkySecondary">
            {location.country}
          </Text>
          <Text variant="captionBold" color="skyAccent" isTabular>
            {sunDay.sunsetMs === null ? attachLastWord(sunsetText.title) : attachUnits(sunsetText.title)}
          </Text>
        </View>
      </Touchable>
      <View style={styles.saveButton}>
        <IconButton
          icon={spot ? 'bookmark' : 'bookmark-outline'}
          label={spot ? `${location.name} is saved` : `Save ${location.name} as a spot`}
          variant="plain"
          color="onSky"
          onPress={saveSpot}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1, borderRadius: RADII.card, overflow: 'hidden', backgroundColor: colors.ground },
  // Keeps the sunset times of adjacent cards on one line when only one of their names wraps.
  link: { flexGrow: 1, justifyContent: 'space-between' },
  scrim: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 64 },
  texts: { marginTop: -36, paddingLeft: SPACING.md, paddingRight: SPACING.xs, paddingBottom: SPACING.md },
  saveButton: { position: 'absolute', top: 0, right: 0 },
}));
