import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { RestLightStage } from '@/domain/rest-light/restLightState';
import { attachUnits } from '@/domain/text/lineBreaks';
import { createThemedStyles, RADII, SPACING } from '@/theme';
import { REST_LIGHT_COLORS } from '@/theme/restLightColors';

const STAGE_APPEARANCES: Record<RestLightStage, { label: string; icon: IconName }> = {
  'before-sunset': { label: 'Daytime', icon: 'sunny' },
  'night-shift': { label: 'Night shift', icon: 'cloudy-night' },
  warmer: { label: 'Warmer', icon: 'moon' },
};

interface StagePreviewProps {
  stage: RestLightStage;
  currentStage: RestLightStage;
  timeText: string;
}

/** A phone with the screen tint of `stage`, above the stage's name and time. */
export function StagePreview({ stage, currentStage, timeText }: StagePreviewProps): ReactElement {
  const styles = useStyles();
  const { label, icon } = STAGE_APPEARANCES[stage];
  const isCurrent = stage === currentStage;

  return (
    <View accessible style={[styles.preview, isCurrent && styles.currentPreview]}>
      <View style={[styles.phone, { backgroundColor: REST_LIGHT_COLORS[stage] }]}>
        <View style={styles.cameraCutout} />
        <Icon name={icon} color="ground" />
        {isCurrent && (
          <Text variant="micro" color="ground">
            Now
          </Text>
        )}
      </View>
      <Text variant="captionBold" align="center">
        {label}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" isTabular>
        {attachUnits(timeText)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.tile,
  },
  currentPreview: { backgroundColor: colors.surfaceVariant },
  phone: {
    width: 50,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderWidth: 3,
    borderRadius: RADII.tile,
    borderColor: colors.textSecondary,
  },
  cameraCutout: {
    position: 'absolute',
    top: 4,
    width: 14,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.ground,
  },
}));
